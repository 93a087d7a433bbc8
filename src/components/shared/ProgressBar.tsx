import { clamp } from 'es-toolkit/math/clamp';
import { View } from 'react-native';

import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { Row } from '@/src/design-system/layout';
import { brandColors } from '@/src/design-system/themes';
import { radius } from '@/src/design-system/tokens';

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  /** A fraction from 0 to 1. Other values are clamped, and NaN counts as 0. */
  progress: number;
  /** The name that screen readers announce. */
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps) {
  const styles = useStyles();
  const percentage = Math.round(clamp(progress || 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

export type ProgressStep = 'completed' | 'current' | 'missed' | 'pending';

interface StepProgressBarProps {
  steps: readonly ProgressStep[];
  /** The text equivalent that screen readers announce. */
  label: string;
}

/** A bar with one segment per step. */
export function StepProgressBar({ steps, label }: StepProgressBarProps) {
  const styles = useStyles();
  return (
    <Row accessible role="progressbar" aria-label={label} gap="xs">
      {steps.map((step, index) => (
        <View key={index} style={[styles.step, styles[step]]} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: radius.full, backgroundColor: colors.surfaceVariant },
  fill: { height: BAR_HEIGHT, borderRadius: radius.full, backgroundColor: colors.progress },
  step: { flex: 1, height: BAR_HEIGHT, borderRadius: radius.full },
  completed: { backgroundColor: brandColors.completed },
  current: { backgroundColor: colors.progress },
  missed: { backgroundColor: brandColors.sos },
  pending: { backgroundColor: colors.border },
}));
