import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { brandColors } from '@/src/design-system/themes';
import { radius, spacing, type Spacing } from '@/src/design-system/tokens';

import { Touchable } from './Touchable';
import type { PressHandler } from './usePressGuard';

interface CardProps {
  /** `inset` is for a card on a surface, such as inside a sheet. */
  variant?: 'plain' | 'danger' | 'inset';
  /** When defined, a pressable card is announced as a radio button. */
  isSelected?: boolean;
  onPress?: PressHandler;
  gap?: Spacing;
  /** `none` also clips the content to the card's corners. */
  padding?: Spacing;
  flex?: number;
  'aria-label'?: string;
  children: ReactNode;
}

export function Card({
  variant = 'plain',
  isSelected,
  onPress,
  gap = 'md',
  padding = 'lg',
  flex,
  ...viewProps
}: CardProps) {
  const styles = useStyles();
  const style = [
    styles.card,
    styles[variant],
    isSelected && styles.selected,
    padding === 'none' && styles.clipped,
    { flex, gap: spacing[gap], padding: spacing[padding] },
  ];
  if (!onPress) return <View style={style} {...viewProps} />;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={style}
      {...viewProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  plain: { boxShadow: shadows.card },
  inset: { backgroundColor: colors.background },
  // A spread shadow thickens the border without moving the content.
  danger: { borderColor: brandColors.sos, boxShadow: `inset 0 0 0 1px ${brandColors.sos}` },
  selected: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  clipped: { overflow: 'hidden' },
}));
