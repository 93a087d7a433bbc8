import { upperFirst } from 'es-toolkit/string/upperFirst';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { HeroBackground } from '@/src/components/shared/HeroBackground';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { Touchable } from '@/src/components/shared/Touchable';
import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { FIXED_CONTROL_MAX_FONT_SCALE, radius, spacing } from '@/src/design-system/tokens';
import { formatDuration } from '@/src/domain/time/format';
import { getElapsedMinutes, type Visit } from '@/src/domain/visits/visit';
import { useNow } from '@/src/hooks/useNow';
import { useRecord } from '@/src/hooks/useRecords';

import { useSharingStatus } from './useSharingStatus';

/** Leads back to the visit from any tab but Today. SOS stays in the title bar. */
export function VisitInProgressBar({ visit }: { visit: Visit }) {
  const clientName = useRecord('clients', visit.clientId)?.name ?? 'Visit';
  const elapsedTime = formatDuration(getElapsedMinutes(visit, useNow()));
  const sharingLabel = upperFirst(useSharingStatus().label);

  return (
    <Touchable
      aria-label={`Current visit: ${clientName}, ${elapsedTime}. ${sharingLabel}`}
      onPress={() => router.push(`/visits/${visit.id}`)}
    >
      <HeroBackground style={styles.bar}>
        <Column flex={1}>
          <Row gap="xs">
            <Text
              variant="bodyStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
            >
              {clientName}
            </Text>
            <Text
              variant="bodyStrong"
              maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
              style={styles.elapsedTime}
            >
              · {elapsedTime}
            </Text>
          </Row>
          <Text variant="meta" maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}>
            {sharingLabel}
          </Text>
        </Column>
        <IconCircle icon="chevron-right" />
      </HeroBackground>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.xl,
    borderRadius: radius.full,
  },
  elapsedTime: { flexShrink: 0 },
});
