import { Pressable, StyleSheet } from "react-native";
import { opacity, size } from "../../constants/theme.js";

/** A `Pressable` with a minimum touch target and pressed and disabled styles. */
export const Touchable = ({
  role = "button",
  label,
  disabled,
  style,
  ...props
}) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: size.touchTarget, minHeight: size.touchTarget },
  pressed: { opacity: opacity.pressed, transform: [{ scale: 0.98 }] },
  disabled: { opacity: opacity.disabled },
});
