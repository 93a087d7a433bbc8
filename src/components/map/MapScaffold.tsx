import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/src/components/shared/BackButton';
import { BottomPanel } from '@/src/components/shared/BottomPanel';
import { SosButton } from '@/src/components/shared/SosButton';
import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { IsPinnedContext } from '@/src/design-system/IsPinnedContext';
import { Column, Row } from '@/src/design-system/layout';
import { radius, spacing } from '@/src/design-system/tokens';

import { PanelOverlapContext } from './PanelOverlapContext';

interface MapScaffoldProps {
  map: ReactNode;
  headerActions?: ReactNode;
  /** Pinned in the bottom panel, under `children`. */
  footer?: ReactNode;
  /** The content of the bottom panel. It scrolls when taller than half the window. */
  children: ReactNode;
}

/** The layout of a full-screen map: Back and SOS float above it, and a panel overlaps its bottom. */
export function MapScaffold({ map, headerActions, footer, children }: MapScaffoldProps) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.sm;
  const { height } = useWindowDimensions();
  return (
    <View style={styles.screen}>
      <Column flex={1}>
        <PanelOverlapContext value={radius.sheet}>{map}</PanelOverlapContext>
      </Column>
      <View style={[styles.back, { top }]}>
        <BackButton />
      </View>
      <Row gap="md" style={[styles.actions, { top }]}>
        {headerActions}
        <SosButton />
      </Row>
      <BottomPanel>
        <Column gap="md" style={{ maxHeight: height / 2 }}>
          <ScrollView alwaysBounceVertical={false}>
            <Column gap="md">{children}</Column>
          </ScrollView>
          <IsPinnedContext value>{footer}</IsPinnedContext>
        </Column>
      </BottomPanel>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceVariant },
  back: { position: 'absolute', left: spacing.gutter },
  actions: { position: 'absolute', right: spacing.gutter },
}));
