import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

import { usePressGuard, type PressHandler } from './usePressGuard';

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'disabled'> {
  onPress: PressHandler;
  isDisabled?: boolean;
  /** Disables the double-tap guard, for toggles and steppers. */
  isRepeatable?: boolean;
  style?: ViewProps['style'];
}

/** The base of every pressable component: a button role, a pressed state and a double-tap guard. */
export function Touchable({
  onPress,
  isDisabled = false,
  isRepeatable = false,
  style,
  ...pressableProps
}: TouchableProps) {
  const { handlePress, isLocked } = usePressGuard(onPress);
  return (
    <Pressable
      role="button"
      disabled={isDisabled || isLocked}
      onPress={isRepeatable ? () => onPress() : handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
