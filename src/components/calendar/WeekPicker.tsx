import { compact } from 'es-toolkit/array/compact';
import { range } from 'es-toolkit/math/range';
import { View } from 'react-native';

import { Card } from '@/src/components/shared/Card';
import { Touchable } from '@/src/components/shared/Touchable';
import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { playSelectionHaptic } from '@/src/design-system/haptics';
import { Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { FIXED_CONTROL_MAX_FONT_SCALE, radius, spacing } from '@/src/design-system/tokens';
import type { LocalDate } from '@/src/domain/schema/fields';
import { formatCount } from '@/src/domain/text/format';
import { formatLongDay } from '@/src/domain/time/format';
import { formatLocalDate, getWeekDates } from '@/src/domain/time/zonedTime';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 4;

interface WeekPickerProps {
  /** The picker shows Monday to Sunday of the week that contains this date. */
  selectedDate: LocalDate;
  today: LocalDate;
  visitCounts?: Readonly<Record<LocalDate, number>>;
  onSelect: (date: LocalDate) => void;
}

export function WeekPicker({ selectedDate, today, visitCounts = {}, onSelect }: WeekPickerProps) {
  const styles = useStyles();

  function selectDate(date: LocalDate) {
    playSelectionHaptic();
    onSelect(date);
  }

  return (
    <Card padding="none">
      <Row role="radiogroup" aria-label="Day" style={styles.week}>
        {getWeekDates(selectedDate).map((date) => (
          <DayButton
            key={date}
            date={date}
            visitCount={visitCounts[date] ?? 0}
            isSelected={date === selectedDate}
            isToday={date === today}
            onPress={() => selectDate(date)}
          />
        ))}
      </Row>
    </Card>
  );
}

interface DayButtonProps {
  date: LocalDate;
  visitCount: number;
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
}

function DayButton({ date, visitCount, isSelected, isToday, onPress }: DayButtonProps) {
  const styles = useStyles();
  const details = compact([isToday && 'Today', visitCount > 0 && formatCount(visitCount, 'visit')]);
  return (
    <Touchable
      isRepeatable
      role="radio"
      aria-label={formatLongDay(date)}
      aria-checked={isSelected}
      accessibilityHint={details.join(', ')}
      onPress={onPress}
      style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}
    >
      <Text
        variant="microStrong"
        color={isSelected ? 'onPrimary' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
      >
        {formatLocalDate(date, 'EEE').toUpperCase()}
      </Text>
      <Text
        variant="section"
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
      >
        {formatLocalDate(date, 'd')}
      </Text>
      <Row gap="xs" style={styles.dots}>
        {range(Math.min(visitCount, MAX_DOT_COUNT)).map((index) => (
          <View key={index} style={[styles.dot, isSelected && styles.selectedDot]} />
        ))}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  week: { gap: 2, padding: 6 },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
  },
  today: { backgroundColor: tones.info.tint },
  selectedDay: { backgroundColor: colors.primary },
  dots: { height: DOT_SIZE },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.text,
  },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
