import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/src/components/shared/Touchable';
import { QueuedMarker } from '@/src/components/sync/QueuedMarker';
import { Icon } from '@/src/design-system/Icon';
import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { radius, sizes, spacing } from '@/src/design-system/tokens';
import { useTheme } from '@/src/design-system/useTheme';
import {
  canEditAvailability,
  formatAvailability,
  type Availability,
} from '@/src/domain/availability/availability';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useToday } from '@/src/hooks/useNow';
import { useSyncState } from '@/src/hooks/useSyncState';

const APPEARANCES = {
  available: { icon: 'circle-check', tone: 'success' },
  unavailable: { icon: 'ban', tone: 'neutral' },
} as const;

/** Shows `entry`, and opens its form unless it is past or a manager marked it. */
export function AvailabilityBlock({ entry }: { entry: Availability }) {
  const { tones } = useTheme();
  const getStaffName = useGetStaffName();
  const isEditable = canEditAvailability(entry, useToday());
  const isQueued = useSyncState((state) =>
    state.pendingActions.some(
      ({ kind, payload }) =>
        kind === 'saveAvailability' && payload.entries.some(({ id }) => id === entry.id),
    ),
  );
  const { icon, tone } = APPEARANCES[entry.kind];

  const block = (
    <Row gap="md" style={[styles.block, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size="small" tone={tone} />
      <Column flex={1}>
        <Text variant="message" tone={tone}>
          {formatAvailability(entry)}
        </Text>
        {entry.markedBy !== null && (
          <Text variant="meta">
            Marked by {getStaffName(entry.markedBy)}. Only a manager can change it.
          </Text>
        )}
        {isQueued && <QueuedMarker />}
      </Column>
      {isEditable && <Icon name="pen" size="tiny" tone={tone} />}
    </Row>
  );
  if (!isEditable) return block;

  return (
    <Touchable
      accessibilityHint="Edit or delete"
      onPress={() => router.push(`/availability/${entry.id}`)}
    >
      {block}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
  },
});
