import { StyleSheet, View } from "react-native";
import { lotTitle } from "../../../functions/auction/lots.js";
import { formatMoney } from "../../../functions/auction/money.js";
import { colors, layout, radius, size, space } from "../../constants/theme.js";
import { useCardLot, useOpenLot } from "../../hooks/useLot.js";
import { useDistanceLabel } from "../../hooks/usePosition.js";
import {
  joinWithDots,
  formatLocation,
  formatMeterReading,
} from "../../utils/format.js";
import { cardStyle } from "../common/Card.js";
import { Text } from "../common/Text.js";
import { Touchable } from "../common/Touchable.js";
import { Thumbnail } from "../media/Photo.js";
import { CountdownTag } from "./Countdown.js";
import { WatchStar } from "./WatchStar.js";

export const LotCardSkeleton = () => (
  <View
    role="progressbar"
    aria-label="Loading"
    style={[styles.card, styles.summary]}
  >
    <View style={[styles.skeletonBar, styles.skeletonPhoto]} />
    <View style={[layout.fill, layout.stack]}>
      {["35%", "90%", "60%"].map((width) => (
        <View key={width} style={[styles.skeletonBar, { width }]} />
      ))}
    </View>
  </View>
);

const LotSummary = ({ lot, canOpen }) => {
  const openLot = useOpenLot();

  const distance = useDistanceLabel(lot);
  const details = joinWithDots(
    formatMeterReading(lot),
    formatLocation(lot),
    distance,
  );
  const handlePress = () => {
    if (canOpen()) openLot(lot);
  };
  // With no `label`, a screen reader reads all of the card's text, including the countdown.
  return (
    <Touchable onPress={handlePress} style={styles.summary}>
      <Thumbnail lot={lot} width={size.photo} />
      <View style={styles.details}>
        <Text variant="eyebrow" style={styles.lotNumber}>
          Lot {lot.lotNumber}
        </Text>
        <Text variant="heading" numberOfLines={2}>
          {lotTitle(lot)}
        </Text>
        <Text variant="caption">{details}</Text>
        <View style={layout.spaceBetween}>
          <Text variant="price">
            {formatMoney(lot.currentPrice, lot.currency)}
          </Text>
          <CountdownTag lot={lot} />
        </View>
      </View>
    </Touchable>
  );
};

/** A list card with a live price. Pass `initialLot` if the list has the lot's data, or else `lotId`. */
export const LotCard = ({
  initialLot,
  lotId = initialLot.id,
  canOpen = () => true,
  renderFooter,
}) => {
  const lot = useCardLot(lotId, initialLot);
  if (!lot) return <LotCardSkeleton />;
  return (
    <View testID="lot-card" style={styles.card}>
      <LotSummary lot={lot} canOpen={canOpen} />
      <WatchStar lot={lot} isTransparent style={styles.star} />
      {renderFooter && <View style={styles.footer}>{renderFooter(lot)}</View>}
    </View>
  );
};

const PADDING = space.sm + space.xs;

const styles = StyleSheet.create({
  card: cardStyle,
  summary: { ...layout.row, padding: PADDING },
  details: { ...layout.fill, gap: space.xs },
  lotNumber: { marginRight: space.xxl },
  star: { position: "absolute", top: 0, right: 0 },
  footer: {
    ...layout.wrap,
    paddingHorizontal: PADDING,
    paddingBottom: PADDING,
  },
  skeletonBar: {
    height: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  skeletonPhoto: { width: size.photo, height: size.photo },
});
