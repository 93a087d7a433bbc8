import { View } from 'react-native';

import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { playSelectionHaptic } from '@/src/design-system/haptics';
import { Text } from '@/src/design-system/Text';
import { FIXED_CONTROL_MAX_FONT_SCALE, radius, sizes, spacing } from '@/src/design-system/tokens';

import type { Option, OptionValue } from './option';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  'aria-label'?: string;
}

/** Segments wrap onto further rows when their labels do not fit on one. */
export function SegmentedControl<Value extends OptionValue>({
  options,
  value,
  onChange,
  'aria-label': ariaLabel,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();

  function selectValue(selectedValue: Value) {
    playSelectionHaptic();
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={ariaLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            isRepeatable
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="metaStrong"
                color={isSelected ? 'text' : 'muted'}
                align="center"
                maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.input,
    backgroundColor: colors.surfaceVariant,
  },
  touchTarget: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    padding: SEGMENT_INSET,
  },
  segment: {
    minHeight: sizes.touchTarget - 2 * SEGMENT_INSET,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.input - SEGMENT_INSET,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.control },
}));
