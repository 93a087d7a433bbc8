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
  if (done === null)
    return <View style={[styles.circle, isEditable ? styles.outlined : styles.filled]} />;
  return (
    <IconCircle size="small" icon={done ? 'check' : 'xmark'} tone={done ? 'success' : 'warning'} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: { width: sizes.circle.small, height: sizes.circle.small, borderRadius: radius.full },
  outlined: { borderWidth: 2, borderColor: colors.outline },
  filled: { backgroundColor: colors.surfaceVariant },
}));
