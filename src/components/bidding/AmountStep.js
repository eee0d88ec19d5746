import { nextAmount } from "../../../functions/auction/increments.js";
import { formatMoney } from "../../../functions/auction/money.js";
import { useCanBidNextAmount } from "../../hooks/useMyBids.js";
import { AmountPanel } from "../common/AmountPanel.js";
import { Button } from "../common/Button.js";
import { MaxBidForm } from "./MaxBidForm.js";

export const AmountStep = ({ lot, sheet }) => {
  const canBidNextAmount = useCanBidNextAmount(lot);
  const amount = nextAmount(lot);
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
