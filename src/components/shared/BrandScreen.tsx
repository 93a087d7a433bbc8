import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { Text } from '@/src/design-system/Text';
import { FIXED_CONTROL_MAX_FONT_SCALE, radius, spacing } from '@/src/design-system/tokens';

import { BottomPanel } from './BottomPanel';
import { BrandMark } from './BrandMark';
import { HeroBackground } from './HeroBackground';
import { SosButton } from './SosButton';
import { useIsRouteFocused } from './useIsRouteFocused';

interface BrandScreenProps {
  tagline?: string;
  /** The content of the bottom panel. */
  children: ReactNode;
}

/** The full-screen gradient with the mark and name, for the sign-in and lock screens. */
export function BrandScreen({ tagline, children }: BrandScreenProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsRouteFocused();
  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <HeroBackground style={[styles.hero, { paddingTop: top + spacing.xxxxl }]}>
          <BrandMark />
          <Text role="heading" variant="brand" allowFontScaling={false}>
            Homeround
          </Text>
          {tagline ? (
            <Text
              color="muted"
              align="center"
              maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
              style={styles.tagline}
            >
              {tagline}
            </Text>
          ) : null}
        </HeroBackground>
        <BottomPanel>{children}</BottomPanel>
      </ScrollView>
      <View style={[styles.sos, { top: top + spacing.sm }]}>
        <SosButton />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: radius.sheet + spacing.lg,
  },
  tagline: { maxWidth: 280, fontSize: 18, lineHeight: 26 },
  sos: { position: 'absolute', right: spacing.gutter },
}));
