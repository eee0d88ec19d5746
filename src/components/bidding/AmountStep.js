import { nextAmount } from "../../../functions/auction/increments.js";
import { formatMoney } from "../../../functions/auction/money.js";
import { useIsHighBidder } from "../../hooks/useMyBids.js";
import { useLotPhase } from "../../hooks/useServerTime.js";
import { AmountPanel } from "../common/AmountPanel.js";
import { Button } from "../common/Button.js";
import { MaxBidForm } from "./MaxBidForm.js";

export const AmountStep = ({ lot, sheet }) => {
  const phase = useLotPhase(lot);
  const isHighBidder = useIsHighBidder(lot);
  const amount = nextAmount(lot);
  const canBidNextAmount = phase === "live" && !isHighBidder;
  return (
    <>
      <AmountPanel
        label="Next allowed amount"
        amount={formatMoney(amount, lot.currency)}
        note={
          lot.bidCount > 0
            ? `Current price ${formatMoney(lot.currentPrice, lot.currency)}`
            : "No bids yet"
        }
      />
      {canBidNextAmount && (
        <Button
          title="Bid next amount"
          onPress={() => sheet.setDraftBid({ type: "live", amount })}
        />
      )}
      <MaxBidForm
        lot={lot}
        isPrimaryAction={!canBidNextAmount}
        onSubmit={sheet.setDraftBid}
      />
    </>
  );
};
