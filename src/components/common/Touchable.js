import { Pressable, StyleSheet } from 'react-native';

/** A Pressable that shows its pressed and disabled states. `onPress` receives no event. */
export function Touchable({
  role = 'button',
  label,
  onPress,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
