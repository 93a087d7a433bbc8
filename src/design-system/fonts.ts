import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import createIconSet from '@expo/vector-icons/createIconSet';
import iconFont from '@fortawesome/fontawesome-free/webfonts/fa-solid-900.ttf';
import type { FontSource } from 'expo-font';

import { ICON_GLYPHS } from './iconGlyphs';
import { fontFamilies } from './tokens';

/** The library's own FontAwesome6 set is untyped, and bundles every icon's name and three fonts. */
export const IconSet = createIconSet(ICON_GLYPHS, 'FontAwesome6Free-Solid', iconFont);

export const fontSources: Record<string, FontSource> = {
  [fontFamilies.regular]: Figtree_400Regular,
  [fontFamilies.medium]: Figtree_500Medium,
  [fontFamilies.semiBold]: Figtree_600SemiBold,
  [fontFamilies.bold]: Figtree_700Bold,
  [fontFamilies.extraBold]: Figtree_800ExtraBold,
  ...IconSet.font,
};
