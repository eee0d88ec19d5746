import { View } from "react-native";
import { lotTitle } from "../../../functions/auction/lots.js";
import { useDealer } from "../../hooks/useLotDetails.js";
import { joinWithDots, formatLocation } from "../../utils/format.js";
import { Text } from "../common/Text.js";

export const LotHeading = ({ lot }) => (
  <View>
    <Text variant="headline" role="heading" aria-level={2}>
      {lotTitle(lot)}
    </Text>
    <Text variant="caption">
      {joinWithDots(
        lot.category,
        formatLocation(lot),
        useDealer(lot.dealerId)?.name,
      )}
    </Text>
  </View>
);
