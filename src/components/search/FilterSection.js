import { StyleSheet, View } from "react-native";
import { space } from "../../constants/theme.js";
import { Eyebrow } from "../common/Card.js";

/** A titled group of controls in the filter sheet. */
export const FilterSection = ({ title, children }) => (
  <View role="group" aria-label={title} style={styles.group}>
    <Eyebrow>{title}</Eyebrow>
    {children}
  </View>
);

const styles = StyleSheet.create({
  group: { gap: space.sm, marginBottom: space.sm },
});
