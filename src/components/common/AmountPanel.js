import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../constants/theme.js";
import { Text } from "./Text.js";

/** Displays a formatted `amount` in large type, between a `label` and a `note`. */
export const AmountPanel = ({ label, amount, note, variant = "display" }) => (
  <View accessible style={styles.panel}>
    <Text variant="eyebrow" color={colors.greenDeep} isCentered>
      {label}
    </Text>
    <Text
      variant={variant}
      color={colors.greenDeep}
      isCentered
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {amount}
    </Text>
    <Text isCentered>{note}</Text>
  </View>
);

const styles = StyleSheet.create({
  panel: {
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.greenTint,
  },
});
