import { use } from 'react';
import { StyleSheet } from 'react-native';

import { SosContext } from '@/src/context/SosContext';
import { Text } from '@/src/design-system/Text';
import { brandColors } from '@/src/design-system/themes';
import {
  FIXED_CONTROL_MAX_FONT_SCALE,
  fontFamilies,
  radius,
  sizes,
  spacing,
} from '@/src/design-system/tokens';

import { Touchable } from './Touchable';

/** Renders nothing while `SosContext` is null. */
export function SosButton() {
  const sosTrigger = use(SosContext);
  if (!sosTrigger) return null;

  return (
    <Touchable
      isRepeatable
      aria-label="SOS"
      accessibilityHint="Alerts your managers after a short countdown"
      onPress={sosTrigger.startCountdown}
      style={styles.button}
    >
      <Text color="onSos" maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE} style={styles.label}>
        SOS
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    borderRadius: radius.full,
    backgroundColor: brandColors.sos,
  },
  label: { fontFamily: fontFamilies.extraBold, letterSpacing: 0.6 },
});
