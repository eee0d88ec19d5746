import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { INDUSTRY_DISPLAY } from "../../constants/labels.js";
import { layout, radius, size, tones } from "../../constants/theme.js";
import { formatCount } from "../../utils/format.js";
import { EquipmentIcon } from "../common/EquipmentIcon.js";
import { LinkRow } from "../common/LinkRow.js";

export const IndustryTile = ({ industry, facet }) => {
  const navigation = useNavigation();
  const { label, icon, tone } = INDUSTRY_DISPLAY[industry];
  const lotCount = facet?.find(({ value }) => value === industry)?.count ?? 0;
  return (
    <LinkRow
      variant="title"
      title={label}
      note={facet && formatCount(lotCount, "lot")}
      leading={
        <View
          style={[styles.iconTile, { backgroundColor: tones[tone].background }]}
        >
          <EquipmentIcon
            name={icon}
            size={size.iconExtraLarge}
            color={tones[tone].foreground}
          />
        </View>
      }
      onPress={() => navigation.navigate("Results", { industry })}
    />
  );
};

const styles = StyleSheet.create({
  iconTile: {
    ...layout.center,
    width: size.iconCircle,
    height: size.iconCircle,
    borderRadius: radius.md,
  },
});
