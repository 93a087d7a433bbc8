import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { Icon, type IconName } from '@/src/design-system/Icon';
import { radius, sizes } from '@/src/design-system/tokens';

import { Touchable } from './Touchable';
import type { PressHandler } from './usePressGuard';

const ICON_COLORS = { primary: 'onPrimary', secondary: 'text', plain: 'muted' } as const;

interface IconButtonProps {
  icon: IconName;
  /** The name that screen readers announce. */
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], touchableProps.isDisabled && styles.disabled]}
      {...touchableProps}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: { backgroundColor: 'transparent' },
  disabled: { opacity: 0.4 },
}));
