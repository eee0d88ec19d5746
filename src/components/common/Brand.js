import { StyleSheet, View } from "react-native";
import { colors, layout, size, space } from "../../constants/theme.js";
import { EquipmentIcon } from "./EquipmentIcon.js";
import { Text } from "./Text.js";

/** The logo and app name, for use on a `greenDeep` background. */
export const Brand = () => (
  <View style={styles.brand}>
    <EquipmentIcon name="gavel" size={size.iconLarge} color={colors.amber} />
    <Text variant="headline" role="heading" color={colors.textInverse}>
      Hammerday
    </Text>
  </View>
);

const styles = StyleSheet.create({
  brand: { ...layout.row, gap: 2 * space.xs },
});
