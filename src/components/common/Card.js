import { StyleSheet, View } from "react-native";
import { colors, radius, cardShadow, space } from "../../constants/theme.js";
import { Text } from "./Text.js";

export const cardStyle = {
  backgroundColor: colors.surface,
  borderRadius: radius.lg,
  borderCurve: "continuous",
  ...cardShadow,
};

export const Eyebrow = (props) => (
  <Text variant="eyebrow" role="heading" aria-level={2} {...props} />
);

export const Card = ({ title, style, children }) => (
  <View style={[styles.card, style]}>
    {title && <Eyebrow>{title}</Eyebrow>}
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: { ...cardStyle, padding: space.md + space.xs, gap: space.md },
});
