import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getInitials } from '@/src/components/shared/avatarAppearance';
import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { Icon } from '@/src/design-system/Icon';
import { Text } from '@/src/design-system/Text';
import { brandColors, type Tone } from '@/src/design-system/themes';
import { radius, spacing } from '@/src/design-system/tokens';
import { useTheme } from '@/src/design-system/useTheme';

const LARGE_CLUSTER_MIN_COUNT = 5;

export function ClientPin() {
  const { colors } = useTheme();
  return (
    <Pin diameter={46} color={colors.primary}>
      <Icon name="house" color="onPrimary" />
    </Pin>
  );
}

export function UserPin() {
  return <Pin diameter={24} color={brandColors.userPosition} />;
}

export function CarerPin({ name, tone = 'success' }: { name: string; tone?: Tone }) {
  const { tones } = useTheme();
  return (
    <Pin diameter={42} color={tones[tone].text}>
      <Text variant="metaStrong" color="onPrimary" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Pin>
  );
}

export function ClusterPin({ count, tone }: { count: number; tone?: Tone }) {
  const { colors, tones } = useTheme();
  return (
    <Pin
      diameter={count >= LARGE_CLUSTER_MIN_COUNT ? 52 : 44}
      color={tone ? tones[tone].text : colors.primary}
    >
      <Text variant="section" color="onPrimary" allowFontScaling={false}>
        {count}
      </Text>
    </Pin>
  );
}

interface PinProps {
  diameter: number;
  color: string;
  children?: ReactNode;
}

function Pin({ diameter, color, children }: PinProps) {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.bounds}>
      <View style={[styles.pin, { width: diameter, height: diameter, backgroundColor: color }]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  // The native map clips a marker to its bounds, so they include the shadow.
  bounds: { padding: spacing.xs },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: brandColors.white,
    boxShadow: shadows.control,
  },
}));
