import { ActivityIndicator } from "react-native";
import { colors } from "../../constants/theme.js";

export const Spinner = ({ color = colors.green, ...props }) => (
  <ActivityIndicator aria-label="Loading" color={color} {...props} />
);
