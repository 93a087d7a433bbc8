import { View } from 'react-native';

import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { radius, sizes } from '@/src/design-system/tokens';

import { IconCircle } from '../shared/IconCircle';

interface TaskResultIconProps {
  /** Null for an unmarked task. */
  done: boolean | null;
  isEditable?: boolean;
}

export function TaskResultIcon({ done, isEditable = false }: TaskResultIconProps) {
  const styles = useStyles();
  if (done === null) {
    return isEditable ? (
      <View style={styles.ring} />
    ) : (
      <IconCircle size="small" icon="minus" tone="neutral" />
    );
  }
  return (
    <IconCircle size="small" icon={done ? 'check' : 'xmark'} tone={done ? 'success' : 'warning'} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    width: sizes.circle.small,
    height: sizes.circle.small,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.outline,
  },
}));
