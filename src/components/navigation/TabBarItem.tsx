import { View } from 'react-native';

import { CountBadge } from '@/src/components/shared/CountBadge';
import { Touchable } from '@/src/components/shared/Touchable';
import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { Icon, type IconName } from '@/src/design-system/Icon';
import { Text } from '@/src/design-system/Text';
import { FIXED_CONTROL_MAX_FONT_SCALE, radius, spacing } from '@/src/design-system/tokens';

export interface TabAppearance {
  label: string;
  icon: IconName;
  badgeCount?: number;
}

interface TabBarItemProps extends TabAppearance {
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ label, icon, badgeCount = 0, isSelected, onPress }: TabBarItemProps) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'muted';
  return (
    <Touchable
      isRepeatable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      <View collapsable={false} style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon name={icon} size="large" color={color} />
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      </View>
      <Text
        variant={isSelected ? 'microStrong' : 'micro'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  item: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  selectedPill: { backgroundColor: tones.info.tint },
  badge: { position: 'absolute', top: -3, left: 33, width: 44, alignItems: 'flex-start' },
}));
