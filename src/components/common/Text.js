import { Text as NativeText, StyleSheet } from "react-native";
import { colors, typography } from "../../constants/theme.js";

/** `variant` is a key of the theme's `typography`. */
export const Text = ({
  variant = "body",
  color,
  isCentered,
  style,
  ...props
}) => (
  <NativeText
    maxFontSizeMultiplier={2}
    style={[
      styles.base,
      styles[variant],
      color && { color },
      isCentered && styles.centered,
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  base: { color: colors.text },
  centered: { textAlign: "center" },
  ...typography,
});
