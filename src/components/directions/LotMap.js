import { useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import { colors, layout, radius, space } from "../../constants/theme.js";
import { useServices } from "../../contexts/ServicesContext.js";
import { useDealer } from "../../hooks/useLotDetails.js";
import {
  useRequestPosition,
  useDistanceLabel,
  usePosition,
} from "../../hooks/usePosition.js";
import { joinWithDots, formatLocation } from "../../utils/format.js";
import { Card } from "../common/Card.js";
import { Text } from "../common/Text.js";
import { Thumbnail } from "../media/Photo.js";

/** Shows the lot on a map, and requests the user's position on mount. */
export const LotMap = ({ lot }) => {
  const { MapView } = useServices();
  const dealer = useDealer(lot.dealerId);
  const position = usePosition();
  const distance = useDistanceLabel(lot);
  const requestPosition = useEffectEvent(useRequestPosition());
  useEffect(() => {
    requestPosition();
  }, []);

  return (
    <View style={styles.container}>
      <View style={styles.map}>
        <MapView
          lat={lot.lat}
          lng={lot.lng}
          label={formatLocation(lot)}
          position={position}
        />
      </View>
      <Card style={layout.row}>
        <Thumbnail lot={lot} />
        <View style={layout.fill}>
          <Text variant="title">{formatLocation(lot)}</Text>
          <Text variant="caption">
            {joinWithDots(`Lot ${lot.lotNumber}`, dealer?.name)}
          </Text>
          <Text variant="caption">
            {distance
              ? `${distance}, in a straight line`
              : "Allow location to see how far it is"}
          </Text>
        </View>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    ...layout.fill,
    ...layout.gutters,
    ...layout.stack,
    paddingBottom: space.md,
  },
  map: {
    ...layout.fill,
    borderRadius: radius.lg,
    overflow: "hidden",
    backgroundColor: colors.surfaceMuted,
  },
});
