import { Platform, type ViewProps } from 'react-native';

/** iOS has no trait for the `tablist` and `tab` roles. VoiceOver announces tabs inside a `tabbar`. */
export const TAB_LIST_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});
