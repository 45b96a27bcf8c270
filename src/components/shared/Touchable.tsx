import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** The base of every control: a role, a pressed state and a disabled state. */
export function Touchable({
  style,
  onPress,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
