import { StyleSheet, Switch, View } from 'react-native';

import { Touchable } from '@/src/components/shared/Touchable';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { brandColors } from '@/src/design-system/themes';
import { sizes, spacing } from '@/src/design-system/tokens';
import { useTheme } from '@/src/design-system/useTheme';

export interface LabeledSwitchProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function LabeledSwitch({ label, hint, value, onChange, isDisabled }: LabeledSwitchProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      isRepeatable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column flex={1}>
        <Text variant="bodyStrong">{label}</Text>
        {hint ? <Text variant="meta">{hint}</Text> : null}
      </Column>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          disabled={isDisabled}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={brandColors.white}
          ios_backgroundColor={colors.outline}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  // The whole row is the control, because the native switch is smaller than a touch target.
  indicator: { pointerEvents: 'none' },
});
