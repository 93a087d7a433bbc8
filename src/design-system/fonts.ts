import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import { pick } from 'es-toolkit/object/pick';
import type { FontSource } from 'expo-font';

import { fontFamilies } from './tokens';

// The library declares this icon set as `any`.
const iconFonts = (FontAwesome6 as { font: Record<string, FontSource> }).font;

export const fontSources: Record<string, FontSource> = {
  [fontFamilies.regular]: Figtree_400Regular,
  [fontFamilies.medium]: Figtree_500Medium,
  [fontFamilies.semiBold]: Figtree_600SemiBold,
  [fontFamilies.bold]: Figtree_700Bold,
  [fontFamilies.extraBold]: Figtree_800ExtraBold,
  ...pick(iconFonts, ['FontAwesome6Free-Solid']),
};
