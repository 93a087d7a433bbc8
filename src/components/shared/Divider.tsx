import { View } from 'react-native';

import { useTheme } from '@/src/design-system/useTheme';

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
