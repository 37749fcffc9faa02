import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useServices } from '../hooks/useServices';

interface Props extends Omit<PressableProps, 'style'> {
  /** Plays a light haptic on press. For controls that change a selection. */
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a pressed and a disabled look. */
export function Touchable({
  hasHaptic,
  disabled,
  onPress,
  style,
  ...pressableProps
}: Props) {
  const { haptics } = useServices();

  function handlePress(event: GestureResponderEvent) {
    if (hasHaptic) {
      haptics.playSelection();
    }
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
