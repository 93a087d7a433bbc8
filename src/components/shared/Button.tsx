import { ActivityIndicator } from 'react-native';

import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { useForegroundColor, type ForegroundProps } from '@/src/design-system/foregroundColor';
import { Icon, type IconName } from '@/src/design-system/Icon';
import { Text } from '@/src/design-system/Text';
import { brandColors } from '@/src/design-system/themes';
import { radius, sizes, spacing } from '@/src/design-system/tokens';

import { Touchable } from './Touchable';
import { usePressGuard, type PressHandler } from './usePressGuard';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText';

const FOREGROUNDS: Record<ButtonVariant, ForegroundProps> = {
  primary: { color: 'onPrimary' },
  secondary: { color: 'text' },
  danger: { color: 'onSos' },
  text: { color: 'primary' },
  dangerText: { tone: 'danger' },
};

export interface LabeledAction {
  label: string;
  onPress: PressHandler;
}

interface ButtonProps extends LabeledAction {
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** A lower button, for use inside a card or a header. */
  isCompact?: boolean;
  /** Takes the remaining width of a `Row`. */
  isExpanded?: boolean;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  isExpanded = false,
  'aria-label': ariaLabel = label,
}: ButtonProps) {
  const styles = useStyles();
  const { handlePress, isLocked, isPending } = usePressGuard(onPress);
  const foreground: ForegroundProps = isDisabled ? { color: 'muted' } : FOREGROUNDS[variant];
  const spinnerColor = useForegroundColor(foreground);
  const isBusy = isLoading || isPending;
  const isLink = variant === 'text' || variant === 'dangerText';

  return (
    <Touchable
      isRepeatable
      aria-label={ariaLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy || isLocked}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isExpanded && styles.expanded,
        isLink ? styles.link : styles[isDisabled ? 'disabled' : variant],
      ]}
    >
      {isBusy && <ActivityIndicator color={spinnerColor} />}
      {!isBusy && icon !== undefined && <Icon name={icon} {...foreground} />}
      <Text variant="bodyStrong" align="center" {...foreground}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.button,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radius.input },
  expanded: { flexGrow: 1, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: brandColors.sos },
  disabled: { backgroundColor: colors.surfaceVariant },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
}));
