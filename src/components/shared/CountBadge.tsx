import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/design-system/Text';
import { brandColors } from '@/src/design-system/themes';
import { FIXED_CONTROL_MAX_FONT_SCALE, radius } from '@/src/design-system/tokens';

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing when `count` is 0. */
export function CountBadge({ count }: { count: number }) {
  if (count <= 0) return null;

  return (
    <View style={styles.badge}>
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
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.full,
    backgroundColor: brandColors.sos,
  },
});
