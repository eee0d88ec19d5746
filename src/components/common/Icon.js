import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, View } from "react-native";
import {
  colors,
  layout,
  radius,
  size as sizes,
  tones,
} from "../../constants/theme.js";

export const Icon = ({ size = sizes.icon, color = colors.text, ...props }) => (
  <Ionicons aria-hidden size={size} color={color} {...props} />
);

export const IconCircle = ({
  name,
  tone = "green",
  size = sizes.iconCircle,
}) => (
  <View
    style={[
      styles.circle,
      { width: size, height: size, backgroundColor: tones[tone].background },
    ]}
  >
    <Icon name={name} size={size / 2} color={tones[tone].foreground} />
  </View>
);

const styles = StyleSheet.create({
  circle: { ...layout.center, borderRadius: radius.round },
});
