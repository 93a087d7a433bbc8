import FontAwesome6 from '@expo/vector-icons/FontAwesome6';

import { useForegroundColor, type ForegroundProps } from './foregroundColor';
import { sizes, type IconSize } from './tokens';

/** The name of a Font Awesome 6 Free solid icon. The library exports no union of the names. */
export type IconName = string;

interface IconProps extends ForegroundProps {
  name: IconName;
  size?: IconSize;
}

/** A decorative glyph, hidden from screen readers. The enclosing control carries the label. */
export function Icon({ name, size = 'medium', color, tone }: IconProps) {
  const iconColor = useForegroundColor({ color, tone });
  return <FontAwesome6 solid aria-hidden name={name} size={sizes.icon[size]} color={iconColor} />;
}
