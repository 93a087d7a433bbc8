import { useWindowDimensions } from 'react-native';

import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { playSelectionHaptic } from '@/src/design-system/haptics';
import { Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import type { Tone } from '@/src/design-system/themes';
import { radius, sizes, spacing } from '@/src/design-system/tokens';
import { useIsLargeText } from '@/src/design-system/useIsLargeText';
import { formatNumber } from '@/src/domain/text/format';

import type { Option, OptionValue } from './option';
import { TAB_LIST_PROPS } from './tabListProps';
import { Touchable } from './Touchable';

const MAX_LARGE_TEXT_TABS_PER_ROW = 3;

/** In a narrower window, each tab takes the width that its label needs. */
const MIN_EQUAL_WIDTH_WINDOW = 360;

interface CountTabsProps<Value extends OptionValue> {
  options: readonly (Option<Value> & { count: number; tone: Tone })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of tabs, each with a count above its label. */
export function CountTabs<Value extends OptionValue>({
  options,
  value,
  onChange,
}: CountTabsProps<Value>) {
  const styles = useStyles();
  const isEqualWidth = useWindowDimensions().width >= MIN_EQUAL_WIDTH_WINDOW;
  const isHalfWidth = useIsLargeText() && options.length > MAX_LARGE_TEXT_TABS_PER_ROW;

  function selectValue(selectedValue: Value) {
    playSelectionHaptic();
    onChange(selectedValue);
  }

  return (
    <Row {...TAB_LIST_PROPS} gap="sm" align="stretch" wrap>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={option.value}
            isRepeatable
            role="tab"
            aria-label={`${option.label}, ${option.count}`}
            aria-selected={isSelected}
            onPress={() => selectValue(option.value)}
            style={[
              styles.tab,
              isEqualWidth && styles.equalWidth,
              isHalfWidth && styles.halfWidth,
              isSelected && styles.selected,
            ]}
          >
            <Text variant="title" color={color} tone={isSelected ? undefined : option.tone}>
              {formatNumber(option.count)}
            </Text>
            <Text variant="microStrong" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tab: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  equalWidth: { flexBasis: 0 },
  halfWidth: { flexBasis: '40%' },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
