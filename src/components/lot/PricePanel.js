import { StyleSheet, View } from "react-native";
import { formatMoney } from "../../../functions/auction/money.js";
import { standingOf } from "../../../functions/auction/outcome.js";
import { takesBids, windowsOf } from "../../../functions/auction/windows.js";
import { PHASE_DISPLAY } from "../../constants/labels.js";
import { layout, tones } from "../../constants/theme.js";
import { useSession } from "../../contexts/SessionContext.js";
import { useOpenBidSheet } from "../../hooks/useBidSheet.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useIsHighBidder, useOwnBid } from "../../hooks/useMyBids.js";
import { useLotPhase } from "../../hooks/useServerTime.js";
import { formatCount, getPriceLabel } from "../../utils/format.js";
import { ReserveOffer } from "../bidding/ReserveOffer.js";
import { Card } from "../common/Card.js";
import { Text } from "../common/Text.js";
import { Countdown } from "../lots/Countdown.js";
import { ReserveTag, BidStatusTag } from "../lots/LotTags.js";

const COUNTDOWN_LABELS = {
  upcoming: "Bidding opens in",
  proxy: "Max bids · ends in",
  live: "Live · ends in",
};

/** Shows a lot's price, countdown and reserve status, and the user's bid status. */
export const PricePanel = ({ lot }) => {
  const { userId } = useSession();
  const { formatDateTime } = useLocale();
  const openBidSheet = useOpenBidSheet();
  const ownBid = useOwnBid(lot.id);
  const phase = useLotPhase(lot);
  const { proxyOpensAt, liveOpensAt } = windowsOf(lot.endAt);
  const isHighBidder = useIsHighBidder(lot);
  const hasBid = isHighBidder || Boolean(ownBid);
  const countdownLabel = COUNTDOWN_LABELS[phase];

  return (
    <Card>
      <View style={layout.spaceBetween}>
        <View accessible>
          <Text variant="eyebrow">{getPriceLabel(lot)}</Text>
          <Text variant="priceLarge" testID="price">
            {formatMoney(lot.currentPrice, lot.currency)}
          </Text>
          <Text variant="caption">
            {lot.bidCount > 0 ? formatCount(lot.bidCount, "bid") : "No bids"}
          </Text>
        </View>
        <View accessible style={styles.countdown}>
          <Text variant="eyebrow">{countdownLabel ?? "Bidding is over"}</Text>
          <Text
            variant="priceLarge"
            role="timer"
            color={tones[PHASE_DISPLAY[phase].tone].foreground}
          >
            {countdownLabel ? (
              <Countdown
                endTime={takesBids(phase) ? lot.endAt : proxyOpensAt}
              />
            ) : (
              PHASE_DISPLAY[phase].label
            )}
          </Text>
          <Text variant="caption">
            {phase === "upcoming" && "Ends "}
            {formatDateTime(lot.endAt)}
          </Text>
        </View>
      </View>
      <View style={layout.wrap}>
        {hasBid && <BidStatusTag lot={lot} />}
        {!(hasBid && standingOf(lot, userId) === "reserve-not-met") && (
          <ReserveTag lot={lot} />
        )}
        {ownBid && (
          <Text variant="caption">
            Your max {formatMoney(ownBid.amount, lot.currency)}
          </Text>
        )}
      </View>
      {phase === "proxy" && (
        <Text variant="caption">
          Max bids only, until live bidding opens {formatDateTime(liveOpensAt)}.
        </Text>
      )}
      {phase === "withdrawn" && (
        <Text variant="caption">
          This lot was withdrawn. Every bid on it is void.
        </Text>
      )}
      <ReserveOffer lot={lot} onAccept={() => openBidSheet(lot, "reserve")} />
    </Card>
  );
};

const styles = StyleSheet.create({
  countdown: { flexGrow: 1, flexShrink: 1, alignItems: "flex-end" },
});
