import { Keyboard, StyleSheet } from 'react-native';

import { IconButton } from '@/src/components/shared/IconButton';
import { Touchable } from '@/src/components/shared/Touchable';
import { Icon, type IconName } from '@/src/design-system/Icon';
import { FittedText } from '@/src/design-system/FittedText';
import { sizes, spacing } from '@/src/design-system/tokens';

import { Field, type FieldProps } from './Field';
import { INPUT_PADDING, InputFrame } from './InputFrame';

export interface PickerFieldProps extends FieldProps {
  placeholder?: string;
  isDisabled?: boolean;
  /** Shows a button that clears the value. */
  onClear?: () => void;
}

interface PickerInputProps extends PickerFieldProps {
  /** Undefined while there is no value. */
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  onOpen: () => void;
}

/** A field that shows a value and opens a picker when pressed. */
export function PickerInput({
  valueText,
  placeholder,
  icon,
  isDisabled,
  onOpen,
  onClear,
  ...fieldProps
}: PickerInputProps) {
  const { label, hint, error } = fieldProps;
  const isClearable = onClear !== undefined && valueText !== undefined && !isDisabled;

  function openPicker() {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <Field {...fieldProps}>
      <InputFrame isInvalid={Boolean(error)} isDisabled={isDisabled}>
        <Touchable
          isRepeatable
          aria-label={label}
          aria-valuetext={valueText ?? placeholder}
          accessibilityHint={error ?? hint}
          isDisabled={isDisabled}
          onPress={openPicker}
          style={styles.value}
        >
          <FittedText flex={1} color={valueText === undefined ? 'muted' : 'text'}>
            {valueText ?? placeholder}
          </FittedText>
          {!isClearable && <Icon name={icon} size="small" color="muted" />}
        </Touchable>
        {isClearable && (
          <IconButton
            variant="plain"
            icon="circle-xmark"
            label={`Clear ${label}`}
            onPress={onClear}
          />
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: INPUT_PADDING,
    paddingVertical: spacing.sm,
  },
});
