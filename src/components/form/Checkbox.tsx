import { View } from 'react-native';

import { Touchable } from '@/src/components/shared/Touchable';
import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { playSelectionHaptic } from '@/src/design-system/haptics';
import { Icon } from '@/src/design-system/Icon';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { radius, sizes, spacing } from '@/src/design-system/tokens';

interface CheckboxProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Checkbox({ label, hint, value, onChange, isDisabled }: CheckboxProps) {
  const styles = useStyles();

  function toggleValue() {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <Touchable
      isRepeatable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      isDisabled={isDisabled}
      onPress={toggleValue}
      style={styles.row}
    >
      <View style={[styles.box, value && styles.checked, isDisabled && styles.disabled]}>
        {value && <Icon name="check" size="small" color="onPrimary" />}
      </View>
      <Column flex={1}>
        <Text variant="bodyStrong">{label}</Text>
        {hint ? <Text variant="meta">{hint}</Text> : null}
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
}));
