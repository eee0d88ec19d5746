import { StyleSheet, View } from "react-native";
import { colors, layout, radius, size, space } from "../../constants/theme.js";
import { Text } from "./Text.js";

export const CountBadge = ({ count, style }) =>
  count ? (
    <View style={[styles.badge, style]}>
      <Text
        variant="tab"
        color={colors.textInverse}
        maxFontSizeMultiplier={1.3}
      >
        {count}
      </Text>
    </View>
  ) : null;

const styles = StyleSheet.create({
  badge: {
    ...layout.center,
    minWidth: size.badge,
    minHeight: size.badge,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.red,
  },
});
