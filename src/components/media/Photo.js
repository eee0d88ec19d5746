import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { INDUSTRY_DISPLAY } from "../../constants/labels.js";
import { colors, layout, radius, size } from "../../constants/theme.js";
import { useFirstPhotoKey, useMediaUrl } from "../../hooks/useLotDetails.js";
import { EquipmentIcon } from "../common/EquipmentIcon.js";

/** An image layered over a placeholder, which stays visible while the file is loading or missing. */
export const Photo = ({
  mediaKey,
  industry,
  label = "",
  contentFit = "cover",
  iconSize = size.iconExtraLarge,
  style,
}) => {
  const uri = useMediaUrl(mediaKey);
  return (
    <View style={[styles.frame, style]}>
      <EquipmentIcon
        testID="photo-placeholder"
        name={INDUSTRY_DISPLAY[industry].icon}
        size={iconSize}
        color={colors.borderStrong}
      />
      {uri && (
        <Image
          source={uri}
          recyclingKey={uri}
          accessibilityLabel={label}
          contentFit={contentFit}
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

export const Thumbnail = ({ lot, width = size.thumbnail }) => (
  <Photo
    mediaKey={useFirstPhotoKey(lot)}
    industry={lot.industry}
    iconSize={width / 2}
    style={{ width, height: width, borderRadius: radius.md }}
  />
);

const styles = StyleSheet.create({
  frame: {
    ...layout.center,
    overflow: "hidden",
    backgroundColor: colors.surfaceMuted,
  },
});
