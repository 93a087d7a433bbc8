import { use } from 'react';

import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import type { IconName } from '@/src/design-system/Icon';
import { Text } from '@/src/design-system/Text';
import type { Tone } from '@/src/design-system/themes';
import { radius, spacing } from '@/src/design-system/tokens';

import type { LabeledAction } from './Button';
import { IconCircle } from './IconCircle';
import { MenuColumnCountContext } from './MenuGrid';
import { Touchable } from './Touchable';

interface MenuTileProps extends LabeledAction {
  icon: IconName;
  tone?: Tone;
}

export function MenuTile({ label, icon, tone, onPress }: MenuTileProps) {
  const styles = useStyles();
  const columnCount = use(MenuColumnCountContext);
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <IconCircle icon={icon} tone={tone} />
      <Text variant={columnCount === 4 ? 'microStrong' : 'caption'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
