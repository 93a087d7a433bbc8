import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useForegroundColor, type ForegroundProps } from './foregroundColor';
import { MAX_FONT_SCALE, typography, type TextVariant } from './tokens';

const MUTED_VARIANTS: readonly TextVariant[] = ['meta', 'label'];
const HEADLINE_VARIANTS: readonly TextVariant[] = ['brand', 'display', 'title'];
const HEADLINE_MAX_FONT_SCALE = 1.5;

interface TextProps extends NativeTextProps, ForegroundProps {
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
  const isHeadline = HEADLINE_VARIANTS.includes(variant);
  return (
    <NativeText
      // React Native converts `aria-live` for a View, but not for a Text.
      accessibilityLiveRegion={ariaLive === 'off' ? 'none' : ariaLive}
      maxFontSizeMultiplier={isHeadline ? HEADLINE_MAX_FONT_SCALE : MAX_FONT_SCALE}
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
