import excavator from "@iconify-icons/mdi/excavator";
import gavel from "@iconify-icons/mdi/gavel";
import tractor from "@iconify-icons/mdi/tractor-variant";
import truck from "@iconify-icons/mdi/truck";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";

const ICONS = { excavator, gavel, tractor, truck };

/** Renders the icons that Ionicons lacks as SVG, since the font that contains them is 1.3 MB. */
export const EquipmentIcon = ({ name, size, color, testID }) => {
  const { width, height, body } = ICONS[name];
  return (
    <View aria-hidden testID={testID}>
      <SvgXml
        xml={`<svg viewBox="0 0 ${width} ${height}">${body}</svg>`}
        width={size}
        height={size}
        color={color}
      />
    </View>
  );
};
