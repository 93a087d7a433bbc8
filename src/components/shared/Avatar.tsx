import { View } from 'react-native';

import type { Tone } from '@/src/design-system/themes';
import type { CircleSize } from '@/src/design-system/tokens';

import { getAvatarTone, getInitials } from './avatarAppearance';
import { IconCircle } from './IconCircle';

interface AvatarProps {
  name: string;
  size?: CircleSize;
  tone?: Tone;
}

export function Avatar({ name, size = 'large', tone = getAvatarTone(name) }: AvatarProps) {
  return (
    <View aria-hidden>
      <IconCircle text={getInitials(name)} size={size} tone={tone} />
    </View>
  );
}
