import { View } from 'react-native';

import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { Icon, type IconName } from '@/src/design-system/Icon';
import { Text } from '@/src/design-system/Text';
import type { Tone } from '@/src/design-system/themes';
import { radius, spacing } from '@/src/design-system/tokens';
import { useTheme } from '@/src/design-system/useTheme';

import { Button, type LabeledAction } from './Button';
import { IconCircle } from './IconCircle';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: LabeledAction;
}

/** Fills the free height of its parent and centres itself in it. */
export function EmptyState({ icon, title, message, tone = 'info', action }: EmptyStateProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={styles.container}>
      {isNarrow ? (
        <IconCircle icon={icon} tone={tone} size="huge" />
      ) : (
        <View style={styles.ring}>
          <View style={[styles.circle, { backgroundColor: tones[tone].tint }]}>
            <Icon name={icon} size="huge" tone={tone} />
          </View>
        </View>
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    paddingBottom: spacing.xxxxl,
  },
  ring: {
    padding: spacing.gutter,
    borderRadius: radius.full,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  circle: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
}));
