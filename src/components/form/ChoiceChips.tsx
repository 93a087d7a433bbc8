import { xor } from 'es-toolkit/array/xor';

import type { Option, OptionValue } from '@/src/components/shared/option';
import { Touchable } from '@/src/components/shared/Touchable';
import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { playSelectionHaptic } from '@/src/design-system/haptics';
import { Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { radius, sizes, spacing } from '@/src/design-system/tokens';

import { Field, type FieldProps } from './Field';

interface SingleChoice<Value> {
  isMultiple?: false;
  value: Value | null;
  onChange: (value: Value) => void;
}

interface MultipleChoice<Value> {
  isMultiple: true;
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

type ChoiceChipsProps<Value extends OptionValue> = FieldProps & {
  options: readonly Option<Value>[];
  /** Stretches the chips to fill rows of up to four. */
  isGrid?: boolean;
} & (SingleChoice<Value> | MultipleChoice<Value>);

export function ChoiceChips<Value extends OptionValue>(props: ChoiceChipsProps<Value>) {
  const { label, isLabelHidden, hint, error, options, isMultiple, isGrid } = props;
  const styles = useStyles();

  function selectValue(value: Value) {
    playSelectionHaptic();
    if (props.isMultiple) props.onChange(xor(props.value, [value]));
    else props.onChange(value);
  }

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <Row role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} wrap style={styles.group}>
        {options.map((option) => {
          const isSelected = props.isMultiple
            ? props.value.includes(option.value)
            : props.value === option.value;
          return (
            <Touchable
              key={option.value}
              isRepeatable
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-checked={isSelected}
              onPress={() => selectValue(option.value)}
              style={[styles.chip, isGrid && styles.gridChip, isSelected && styles.selected]}
            >
              <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: 6 },
  chip: {
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  gridChip: { flexGrow: 1, minWidth: '21%' },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
