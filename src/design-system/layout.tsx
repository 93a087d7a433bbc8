import { View, type ViewProps } from 'react-native';

import { spacing, type Spacing } from './tokens';

const ALIGN_ITEMS = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
} as const;

const JUSTIFY_CONTENT = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  between: 'space-between',
  around: 'space-around',
} as const;

interface LayoutProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: keyof typeof ALIGN_ITEMS;
  justify?: keyof typeof JUSTIFY_CONTENT;
  wrap?: boolean;
  flex?: number;
}

export function Column({
  gap = 'none',
  padding,
  align = 'stretch',
  justify = 'start',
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
          alignItems: ALIGN_ITEMS[align],
          justifyContent: JUSTIFY_CONTENT[justify],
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
