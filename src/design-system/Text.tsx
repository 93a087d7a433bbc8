import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useForegroundColor, type ForegroundProps } from './foregroundColor';
import { typography, type TextVariant } from './tokens';
import { useMaxFontScale } from './useMaxFontScale';

const MUTED_VARIANTS: readonly TextVariant[] = ['meta', 'label'];

export interface TextProps extends NativeTextProps, ForegroundProps {
  variant?: TextVariant;
  align?: 'left' | 'center' | 'right';
  flex?: number;
}

export function Text({
  variant = 'body',
  color = MUTED_VARIANTS.includes(variant) ? 'muted' : 'text',
  tone,
  align,
  flex,
  style,
  'aria-live': ariaLive,
  ...textProps
}: TextProps) {
  const textColor = useForegroundColor({ color, tone });
  const maxFontScale = useMaxFontScale(variant);
  return (
    <NativeText
      // React Native converts `aria-live` for a View, but not for a Text.
      accessibilityLiveRegion={ariaLive === 'off' ? 'none' : ariaLive}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.text,
        typography[variant],
        { color: textColor, textAlign: align, flex },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
