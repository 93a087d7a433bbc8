import { partition } from 'es-toolkit/array/partition';
import { uniq } from 'es-toolkit/array/uniq';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Icon } from '@/src/design-system/Icon';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { brandColors } from '@/src/design-system/themes';
import { FIXED_CONTROL_MAX_FONT_SCALE, radius, spacing } from '@/src/design-system/tokens';
import type { Alert } from '@/src/domain/alerts/alert';
import { formatCount } from '@/src/domain/text/format';
import { formatAge } from '@/src/domain/time/format';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';

import { ErrorAnnouncement } from '../shared/ErrorAnnouncement';
import { InlineMessage } from '../shared/InlineMessage';
import { Touchable } from '../shared/Touchable';

/** Announces the unresolved `sosAlerts`: in solid red while any is unacknowledged. */
export function SosBanner({ sosAlerts, now }: { sosAlerts: readonly Alert[]; now: Date }) {
  const getStaffName = useGetStaffName();
  const [openAlerts, acknowledgedAlerts] = partition(sosAlerts, ({ status }) => status === 'open');
  const alerts = openAlerts.length > 0 ? openAlerts : acknowledgedAlerts;
  const [alert] = alerts;
  if (!alert?.carerId) return null;

  const otherCarerCount = uniq(alerts.map(({ carerId }) => carerId)).length - 1;
  const otherCarers = otherCarerCount > 0 ? ` and ${formatCount(otherCarerCount, 'other')}` : '';
  const title = `SOS from ${getStaffName(alert.carerId)}${otherCarers}`;
  const openAlert = () => router.push(`/alerts/${alert.id}`);

  if (alert.status === 'acknowledged') {
    return (
      <InlineMessage
        tone="danger"
        icon="tower-broadcast"
        message={`${title} is not resolved yet`}
        action={{ label: 'Open', onPress: openAlert }}
      />
    );
  }
  return (
    <Touchable onPress={openAlert} style={styles.banner}>
      <ErrorAnnouncement message={title} />
      <Icon name="tower-broadcast" size="large" color="onSos" />
      <Column flex={1}>
        <Text
          aria-live="assertive"
          variant="section"
          color="onSos"
          maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        <Text variant="meta" color="onSos" maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}>
          {formatAge(alert.createdAt, now)} · no response yet
        </Text>
      </Column>
      <Icon name="chevron-right" color="onSos" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: brandColors.sos,
  },
});
