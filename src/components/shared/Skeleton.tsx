import { range } from 'es-toolkit/math/range';
import { useEffect } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Column, Row } from '@/src/design-system/layout';
import { radius, sizes, spacing } from '@/src/design-system/tokens';
import { useTheme } from '@/src/design-system/useTheme';

import { ListCard } from './ListCard';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.55;
const REPEAT_FOREVER = -1;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

/** A pulsing placeholder. Reanimated skips the pulse when the system reduces motion. */
export function Skeleton({ width = '100%', height = 14 }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, REPEAT_FOREVER, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius.hero, backgroundColor: colors.border },
        pulseStyle,
      ]}
    />
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy>
      <ListCard>
        {range(rowCount).map((index) => (
          <Row key={index} gap="md" style={styles.row}>
            <Skeleton width={sizes.circle.large} height={sizes.circle.large} />
            <Column flex={1} gap="sm">
              <Skeleton width={index % 2 === 0 ? '62%' : '46%'} />
              <Skeleton width="90%" height={10} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
