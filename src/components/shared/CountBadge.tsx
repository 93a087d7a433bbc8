import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/src/design-system/Text';
import { brandColors } from '@/src/design-system/themes';
import { FIXED_CONTROL_MAX_FONT_SCALE, radius, typography } from '@/src/design-system/tokens';

const MAX_DISPLAYED_COUNT = 99;
const VERTICAL_PADDING = 2;

/** Renders nothing when `count` is 0. */
export function CountBadge({ count }: { count: number }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, FIXED_CONTROL_MAX_FONT_SCALE);
  if (count <= 0) return null;

  const height = typography.microStrong.lineHeight * fontScale + 2 * VERTICAL_PADDING;
  return (
    <View style={[styles.badge, { minWidth: height }]}>
      <Text
        variant="microStrong"
        color="onSos"
        maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: radius.full,
    backgroundColor: brandColors.sos,
  },
});
