import { StyleSheet, View } from "react-native";
import { layout, radius, size, space, tones } from "../../constants/theme.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";

/** A status badge with an `icon` and a `label`. */
export const Tag = ({ label, icon, tone }) => (
  <View style={[styles.tag, { backgroundColor: tones[tone].background }]}>
    <Icon name={icon} size={size.iconSmall} color={tones[tone].foreground} />
    <Text variant="tag" color={tones[tone].foreground} style={layout.shrink}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  tag: {
    ...layout.row,
    ...layout.shrink,
    gap: space.xs,
    paddingHorizontal: 2 * space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
});
