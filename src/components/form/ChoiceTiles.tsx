import { IconCircle } from '@/src/components/shared/IconCircle';
import type { Option, OptionValue } from '@/src/components/shared/option';
import { Touchable } from '@/src/components/shared/Touchable';
import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { playSelectionHaptic } from '@/src/design-system/haptics';
import type { IconName } from '@/src/design-system/Icon';
import { Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import type { Tone } from '@/src/design-system/themes';
import { radius, spacing } from '@/src/design-system/tokens';
import { useIsLargeText } from '@/src/design-system/useIsLargeText';

import { Field, type FieldProps } from './Field';

interface ChoiceTilesProps<Value extends OptionValue> extends FieldProps {
  options: readonly (Option<Value> & { icon: IconName; tone: Tone })[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice among options with icons, in two columns or, at large text sizes, in one. */
export function ChoiceTiles<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceTilesProps<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  function selectValue(selectedValue: Value) {
    playSelectionHaptic();
    onChange(selectedValue);
  }

  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label} gap="sm" align="stretch" wrap>
        {options.map((option) => (
          <Touchable
            key={option.value}
            isRepeatable
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => selectValue(option.value)}
            style={[
              styles.tile,
              isLargeText && styles.fullWidth,
              option.value === value && styles.selected,
            ]}
          >
            <IconCircle size="small" icon={option.icon} tone={option.tone} />
            <Text variant="metaStrong">{option.label}</Text>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minWidth: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fullWidth: { flexBasis: '100%' },
  selected: {
    borderColor: colors.primary,
    backgroundColor: tones.info.tint,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
}));
