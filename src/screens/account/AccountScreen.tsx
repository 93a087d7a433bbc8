import { StyleSheet, View } from 'react-native';

import { DetailRow } from '@/src/components/shared/DetailRow';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ListCard } from '@/src/components/shared/ListCard';
import { PersonHeader } from '@/src/components/shared/PersonHeader';
import { Screen } from '@/src/components/shared/Screen';
import { Text } from '@/src/design-system/Text';
import { spacing } from '@/src/design-system/tokens';
import { GEOCODING_CREDITS } from '@/src/domain/geo/geocoding';
import { TRAVEL_MODE_LABELS } from '@/src/domain/geo/travel';
import { ROLE_LABELS } from '@/src/domain/staff/staff';
import { useIsManager, useProfile } from '@/src/hooks/useProfile';

import { AccountLinks } from './AccountLinks';
import { SignOutButton } from './SignOutButton';

export function AccountScreen() {
  const { staff, organisation } = useProfile();
  const isManager = useIsManager();

  return (
    <Screen isTabRoot={!isManager} title="Account" subtitle={organisation.name}>
      <ListCard>
        <View style={styles.header}>
          <PersonHeader name={staff.displayName} subtitle={staff.email} />
        </View>
        <DetailRow label="Role" value={ROLE_LABELS[staff.role]} />
        <DetailRow label="Phone" value={staff.phone ?? 'Not set'} />
        <DetailRow label="Travels by" value={TRAVEL_MODE_LABELS[staff.travelMode]} />
      </ListCard>
      {isManager && (
        <InlineMessage
          tone="warning"
          icon="bell"
          message="Alerts reach you straight away only while Homeround is open. They can’t wake a closed app, so keep the Live board open when you are on call."
        />
      )}
      <AccountLinks />
      <SignOutButton />
      <Text variant="micro" color="muted" align="center">
        {GEOCODING_CREDITS.join(' ')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: spacing.lg } });
