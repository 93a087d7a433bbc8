import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/src/design-system/Icon';
import { Text } from '@/src/design-system/Text';
import type { Tone } from '@/src/design-system/themes';
import { fontFamilies, radius, sizes, type CircleSize } from '@/src/design-system/tokens';
import { useTheme } from '@/src/design-system/useTheme';

const ICON_SIZES = { small: 'small', medium: 'medium', large: 'large', huge: 'large' } as const;
const TEXT_VARIANTS = { small: 'micro', medium: 'body', large: 'body', huge: 'title' } as const;

type IconCircleProps = { tone?: Tone; size?: CircleSize } & ({ icon: IconName } | { text: string });

/** A tinted circle around an `icon`, or around a `text` of one or two characters. */
export function IconCircle({ tone = 'info', size = 'medium', ...content }: IconCircleProps) {
  const { tones } = useTheme();
  const diameter = sizes.circle[size];
  return (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: tones[tone].tint },
      ]}
    >
      {'icon' in content ? (
        <Icon name={content.icon} size={ICON_SIZES[size]} tone={tone} />
      ) : (
        <Text
          variant={TEXT_VARIANTS[size]}
          tone={tone}
          allowFontScaling={false}
          style={styles.text}
        >
          {content.text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  text: { fontFamily: fontFamilies.extraBold },
});
