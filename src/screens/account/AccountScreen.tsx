import { Avatar } from '@/src/components/shared/Avatar';
import { Card } from '@/src/components/shared/Card';
import { DetailRow } from '@/src/components/shared/DetailRow';
import { Divider } from '@/src/components/shared/Divider';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { Screen } from '@/src/components/shared/Screen';
import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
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
      <Card gap="md">
        <Row gap="md">
          <Avatar name={staff.displayName} size="huge" />
          <Column flex={1}>
            <Text variant="title">{staff.displayName}</Text>
            <Text variant="meta">{staff.email}</Text>
          </Column>
        </Row>
        <Divider />
        <DetailRow label="Role" value={ROLE_LABELS[staff.role]} />
        <DetailRow label="Phone" value={staff.phone ?? 'Not set'} />
        <DetailRow label="Travel" value={TRAVEL_MODE_LABELS[staff.travelMode]} />
      </Card>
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
