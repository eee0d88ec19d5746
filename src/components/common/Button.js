import { StyleSheet } from "react-native";
import { colors, layout, radius, size, space } from "../../constants/theme.js";
import { Icon } from "./Icon.js";
import { Spinner } from "./Spinner.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

const VARIANTS = {
  solid: { color: colors.textInverse, backgroundColor: colors.green },
  outline: {
    color: colors.green,
    backgroundColor: colors.surface,
    borderColor: colors.green,
  },
  text: { color: colors.green },
  danger: { color: colors.textInverse, backgroundColor: colors.red },
};

export const Button = ({
  title,
  variant = "solid",
  icon,
  isLoading,
  isCompact,
  onPress,
  style,
  ...props
}) => {
  const { color, ...variantStyle } = VARIANTS[variant];
  const handlePress = () => {
    if (!isLoading) onPress();
  };
  return (
    <Touchable
      label={title}
      aria-busy={isLoading}
      onPress={handlePress}
      style={[
        styles.button,
        !isCompact && styles.fullHeight,
        variantStyle,
        style,
      ]}
      {...props}
    >
      {isLoading && <Spinner color={color} />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <Text
        variant={isCompact ? "strong" : "heading"}
        color={color}
        isCentered
        style={layout.shrink}
      >
        {title}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    ...layout.center,
    flexDirection: "row",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: size.border,
    borderColor: colors.transparent,
  },
  fullHeight: { minHeight: size.control },
});
