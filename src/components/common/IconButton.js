import { StyleSheet } from "react-native";
import { layout, radius, size, tones } from "../../constants/theme.js";
import { CountBadge } from "./CountBadge.js";
import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";

/** An icon on a circle coloured by `tone`. Passing `color` removes the circle. */
export const IconButton = ({
  icon,
  tone = "green",
  color,
  count,
  style,
  ...props
}) => (
  <Touchable
    style={[
      styles.circle,
      !color && { backgroundColor: tones[tone].background },
      style,
    ]}
    {...props}
  >
    <Icon name={icon} color={color ?? tones[tone].foreground} />
    <CountBadge count={count} style={styles.badge} />
  </Touchable>
);

const styles = StyleSheet.create({
  circle: {
    ...layout.center,
    width: size.touchTarget,
    height: size.touchTarget,
    borderRadius: radius.round,
  },
  badge: { position: "absolute", top: 0, right: 0 },
});
