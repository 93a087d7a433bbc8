import { use } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { Icon } from '@/src/design-system/Icon';
import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { spacing } from '@/src/design-system/tokens';
import { formatMeters } from '@/src/domain/geo/formatDistance';

import { PanelOverlapContext } from './PanelOverlapContext';
import { getScaleBar, type Viewport } from './projection';

/** The north mark and the scale bar. They are at the bottom, clear of a screen's header buttons. */
export function MapLegend({ viewport }: { viewport: Viewport }) {
  const styles = useStyles();
  const { meters, length } = getScaleBar(viewport);
  const bottom = use(PanelOverlapContext) + spacing.md;
  return (
    <Row aria-hidden justify="space-between" align="flex-end" style={[styles.legend, { bottom }]}>
      <Row gap="xs">
        <Text variant="metaStrong" color="muted" allowFontScaling={false}>
          N
        </Text>
        <Icon name="arrow-up" size="tiny" color="muted" />
      </Row>
      <Column align="center">
        <Text variant="caption" color="muted" allowFontScaling={false}>
          {meters < 1000 ? formatMeters(meters) : `${meters / 1000} km`}
        </Text>
        <View style={[styles.scaleBar, { width: length }]} />
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  scaleBar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.muted },
}));
