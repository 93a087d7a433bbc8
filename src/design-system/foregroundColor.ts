import type { Tone } from './themes';
import { useTheme } from './useTheme';

export type ForegroundColor = 'text' | 'muted' | 'primary' | 'onPrimary' | 'onSos';

export interface ForegroundProps {
  color?: ForegroundColor;
  /** Takes precedence over `color`. */
  tone?: Tone;
}

export function useForegroundColor({ color = 'text', tone }: ForegroundProps): string {
  const { colors, tones } = useTheme();
  return tone ? tones[tone].text : colors[color];
}
