import type { ReactNode } from 'react';

import { radius, spacing, type Spacing } from '@/src/design-system/tokens';
import { useTheme } from '@/src/design-system/useTheme';

import { HeroBackground } from './HeroBackground';

interface HeroCardProps {
  gap?: Spacing;
  padding?: Spacing;
  children: ReactNode;
}

export function HeroCard({ gap = 'md', padding = 'gutter', children }: HeroCardProps) {
  const { shadows } = useTheme();
  return (
    <HeroBackground
      style={{
        gap: spacing[gap],
        padding: spacing[padding],
        borderRadius: radius.hero,
        boxShadow: shadows.floating,
      }}
    >
      {children}
    </HeroBackground>
  );
}
