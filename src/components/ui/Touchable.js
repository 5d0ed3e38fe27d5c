import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: it has a role and shows that it is pressed or disabled. */
export function Touchable({
  role = 'button',
  disabled = false,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
