import { StyleSheet } from 'react-native';

import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { FIXED_CONTROL_MAX_FONT_SCALE, sizes } from '@/src/design-system/tokens';
import type { LocalDate } from '@/src/domain/schema/fields';
import { formatLocalDate } from '@/src/domain/time/zonedTime';

/** The weekday above the day of the month, at the start of a list row. */
export function DayLabel({ date }: { date: LocalDate }) {
  return (
    <Column align="center" style={styles.label}>
      <Text variant="micro" color="muted" maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}>
        {formatLocalDate(date, 'EEE')}
      </Text>
      <Text variant="section" maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}>
        {formatLocalDate(date, 'd')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ label: { minWidth: sizes.circle.small } });
