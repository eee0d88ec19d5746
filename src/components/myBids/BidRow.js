import { formatMoney } from "../../../functions/auction/money.js";
import { takesBids } from "../../../functions/auction/windows.js";
import { layout } from "../../constants/theme.js";
import { useOpenBidSheet } from "../../hooks/useBidSheet.js";
import { useIsHighBidder } from "../../hooks/useMyBids.js";
import { useIsOnline } from "../../hooks/useConnection.js";
import { useLotPhase } from "../../hooks/useServerTime.js";
import { Button } from "../common/Button.js";
import { Text } from "../common/Text.js";
import { LotCard } from "../lots/LotCard.js";
import { ReserveTag, BidStatusTag } from "../lots/LotTags.js";

const BidStatus = ({ lot, bid }) => {
  const openBidSheet = useOpenBidSheet();
  const isOnline = useIsOnline();
  const isHighBidder = useIsHighBidder(lot);
  const isOpen = takesBids(useLotPhase(lot));
  return (
    <>
      <BidStatusTag lot={lot} />
      {isOpen && isHighBidder && lot.reserveStatus === "not-met" && (
        <ReserveTag lot={lot} />
      )}
      <Text variant="caption" style={layout.grow}>
        Your max {formatMoney(bid.amount, lot.currency)}
      </Text>
      {isOpen && !isHighBidder && (
        <Button
          isCompact
          title="Bid again"
          label={`Bid again on lot ${lot.lotNumber}`}
          disabled={!isOnline}
          onPress={() => openBidSheet(lot)}
        />
      )}
    </>
  );
};

export const BidRow = ({ bid }) => (
  <LotCard
    lotId={bid.lotId}
    renderFooter={(lot) => <BidStatus lot={lot} bid={bid} />}
  />
);
