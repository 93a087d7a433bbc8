import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type Spacing } from './tokens';

interface LayoutProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  flex?: number;
}

export function Column({
  gap = 'none',
  padding,
  align,
  justify,
  wrap = false,
  flex,
  style,
  ...viewProps
}: LayoutProps) {
  return (
    <View
      style={[
        {
          flex,
          flexWrap: wrap ? 'wrap' : 'nowrap',
          gap: spacing[gap],
          padding: padding && spacing[padding],
          alignItems: align,
          justifyContent: justify,
        },
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({ align = 'center', style, ...layoutProps }: LayoutProps) {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...layoutProps} />;
}
