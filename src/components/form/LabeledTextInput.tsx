import {
  use,
  useState,
  type ComponentRef,
  type ComponentType,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { SheetContext } from '@/src/components/shared/SheetContext';
import { useServices } from '@/src/context/ServicesContext';
import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { Icon, type IconName } from '@/src/design-system/Icon';
import { Text } from '@/src/design-system/Text';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  sizes,
  spacing,
  typography,
} from '@/src/design-system/tokens';
import { useTheme } from '@/src/design-system/useTheme';

import { Field, type FieldProps } from './Field';
import { INPUT_PADDING, InputFrame } from './InputFrame';
import { useOptimisticText } from './useOptimisticText';

type InputProps = TextInputProps & { ref?: Ref<ComponentRef<typeof TextInput>> };

/** `maxLength` is omitted because it truncates pasted text silently. The schema reports limits. */
export interface LabeledTextInputProps
  extends FieldProps, Omit<InputProps, 'maxLength' | 'style' | 'editable'> {
  icon?: IconName;
  /** A unit, such as "kg". */
  suffix?: string;
  /** A control at the end of the input. */
  action?: ReactNode;
  isDisabled?: boolean;
  /** Marks the input as invalid when its error is shown elsewhere. */
  isInvalid?: boolean;
  /** Starts a `multiline` input at the height of one line. */
  isCompact?: boolean;
  /** Makes a `multiline` input fill its parent. */
  isFullHeight?: boolean;
  /** A rounded input with a lower maximum height, for a composer above the keyboard. */
  isPill?: boolean;
}

export function LabeledTextInput({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  suffix,
  action,
  isDisabled = false,
  isInvalid = Boolean(error),
  isCompact = false,
  isFullHeight = false,
  isPill = false,
  onFocus,
  onBlur,
  ...inputProps
}: LabeledTextInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { SheetTextInput } = useServices().components;
  const sheet = use(SheetContext);
  const Input: ComponentType<InputProps> = sheet ? SheetTextInput : TextInput;
  const optimisticBinding = useOptimisticText(inputProps);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      isFullHeight={isFullHeight}
    >
      <InputFrame
        isFocused={isFocused}
        isInvalid={isInvalid}
        isDisabled={isDisabled}
        isPill={isPill}
        isFullHeight={isFullHeight}
      >
        {icon !== undefined && (
          <View style={styles.icon}>
            <Icon name={icon} color="muted" />
          </View>
        )}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          editable={!isDisabled}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={(event) => {
            setIsFocused(true);
            sheet?.scrollToFocusedInput();
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && [styles.multiline, !isCompact && styles.tall],
            isPill && styles.pill,
            isFullHeight && styles.fullHeight,
          ]}
          {...inputProps}
          {...(sheet && optimisticBinding)}
        />
        {suffix ? (
          <Text variant="meta" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {action}
      </InputFrame>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: INPUT_PADDING,
    paddingVertical: spacing.sm,
    // No lineHeight: on iOS it shifts the text of a single-line input downwards.
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // `InputFrame` shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    maxHeight: 240,
    paddingVertical: 13,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  pill: { maxHeight: 136 },
  tall: { minHeight: 102 },
  fullHeight: { alignSelf: 'stretch', maxHeight: '100%' },
  icon: { paddingLeft: INPUT_PADDING },
  suffix: { paddingRight: INPUT_PADDING },
}));
