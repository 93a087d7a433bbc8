import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/src/design-system/Icon';
import { Text } from '@/src/design-system/Text';
import { brandColors, type Tone } from '@/src/design-system/themes';
import { radius, spacing, type TextVariant } from '@/src/design-system/tokens';
import { useTheme } from '@/src/design-system/useTheme';

const DISC_DIAMETER = 88;

export function SosDisc({ text, variant }: { text: string; variant: TextVariant }) {
  const { tones } = useTheme();
  return (
    <View aria-hidden style={[styles.ring, { backgroundColor: tones.danger.tint }]}>
      <View style={[styles.disc, { backgroundColor: brandColors.sos }]}>
        <Text variant={variant} color="onSos" allowFontScaling={false}>
          {text}
        </Text>
      </View>
    </View>
  );
}

export function IconDisc({ icon, tone }: { icon: IconName; tone: Tone }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.disc, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size="huge" tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: spacing.lg, borderRadius: radius.full },
  disc: {
    width: DISC_DIAMETER,
    height: DISC_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
