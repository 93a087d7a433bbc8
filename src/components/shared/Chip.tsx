import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/src/design-system/Icon';
import { Text } from '@/src/design-system/Text';
import type { Tone } from '@/src/design-system/themes';
import { radius, spacing } from '@/src/design-system/tokens';
import { useTheme } from '@/src/design-system/useTheme';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = 'neutral', icon }: ChipProps) {
  const { tones } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.chip, { backgroundColor: tones[tone].tint }]}>
        {icon !== undefined && <Icon name={icon} size="tiny" tone={tone} />}
        <Text variant="caption" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The container takes the parent's alignment, so a `Column` does not stretch the chip.
  container: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.hero,
  },
});
