import { IconSet } from './fonts';
import { useForegroundColor, type ForegroundProps } from './foregroundColor';
import type { ICON_GLYPHS } from './iconGlyphs';
import { sizes, type IconSize } from './tokens';

export type IconName = keyof typeof ICON_GLYPHS;

interface IconProps extends ForegroundProps {
  name: IconName;
  size?: IconSize;
}

/** A decorative glyph, hidden from screen readers. The enclosing control carries the label. */
export function Icon({ name, size = 'medium', color, tone }: IconProps) {
  const iconColor = useForegroundColor({ color, tone });
  return <IconSet aria-hidden name={name} size={sizes.icon[size]} color={iconColor} />;
}
