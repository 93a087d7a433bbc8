import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { radius, sizes } from '@/src/design-system/tokens';

export const INPUT_PADDING = 14;

interface InputFrameProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  isDisabled?: boolean;
  isFullHeight?: boolean;
  isPill?: boolean;
  children: ReactNode;
}

/** The bordered box around a text input or a picker's value. */
export function InputFrame({
  isFocused,
  isInvalid,
  isDisabled,
  isFullHeight,
  isPill,
  children,
}: InputFrameProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        isDisabled && styles.disabled,
        isFullHeight && styles.fullHeight,
        isPill && styles.pill,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  pill: { borderRadius: radius.hero },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: tones.danger.text },
  disabled: { backgroundColor: colors.surfaceVariant },
}));
