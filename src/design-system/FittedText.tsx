import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { addEmailBreakHints, getMaxSegmentLength } from './lineBreaks';
import { Text, type TextProps } from './Text';
import { typography } from './tokens';
import { useMaxFontScale } from './useMaxFontScale';

/** An upper estimate of the mean character width of a name in Figtree, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.57;
const MIN_FONT_SIZE = 14;

interface FittedTextProps extends Omit<TextProps, 'children' | 'style' | 'onLayout'> {
  children: string;
}

/**
 * A `Text` for a name or an e-mail address, which shrinks rather than wrap inside a word.
 * `adjustsFontSizeToFit` limits only the line count. The parent must set the width: use it in a
 * `Column`, or pass `flex`.
 */
export function FittedText({ variant = 'body', children, ...textProps }: FittedTextProps) {
  const [width, setWidth] = useState(Infinity);
  const fontScale = Math.min(useWindowDimensions().fontScale, useMaxFontScale(variant));
  const { fontSize, lineHeight } = typography[variant];
  const fittedFontSize = width / (getMaxSegmentLength(children) * CHARACTER_WIDTH_RATIO);
  const scale = Math.min(1, Math.max(fittedFontSize, MIN_FONT_SIZE) / (fontSize * fontScale));

  return (
    <Text
      variant={variant}
      // A hidden screen reports a width of 0.
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
      style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
      {...textProps}
    >
      {addEmailBreakHints(children)}
    </Text>
  );
}
