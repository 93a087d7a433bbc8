import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { BRAND_MARK_SIZE, buildBrandMarkSvg } from '@/src/design-system/brandMark';
import { useTheme } from '@/src/design-system/useTheme';

export function BrandMark({ size = BRAND_MARK_SIZE }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <SvgXml xml={buildBrandMarkSvg(colors.primary)} width={size} height={size} />
    </View>
  );
}
