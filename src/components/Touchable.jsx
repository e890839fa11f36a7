import { Pressable, StyleSheet } from 'react-native';
import { TOUCH } from '../theme/metrics';

/** Anything that can be tapped: large enough for a thumb, and dimmed when pressed. */
export function Touchable({ role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
