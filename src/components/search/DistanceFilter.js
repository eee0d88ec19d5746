import { View } from "react-native";
import { layout } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { convertToKm, formatDistance } from "../../utils/distance.js";
import { FilterSection } from "./FilterSection.js";
import { PositionChip } from "./PositionChip.js";

/** Radius options, in the device's distance unit. */
const RADIUS_OPTIONS = [50, 100, 250, 500, 1000];

export const DistanceFilter = ({ value, onChange }) => {
  const unit = useLocale().getDistanceUnit();
  const radiusOptionsKm = RADIUS_OPTIONS.map((radius) =>
    convertToKm(radius, unit),
  );
  return (
    <FilterSection title="Within">
      <View style={layout.wrap}>
        {radiusOptionsKm.map((radiusKm) => (
          <PositionChip
            key={radiusKm}
            title={formatDistance(radiusKm, unit)}
            checked={radiusKm === value}
            onPress={() => onChange(radiusKm === value ? undefined : radiusKm)}
          />
        ))}
      </View>
    </FilterSection>
  );
};
