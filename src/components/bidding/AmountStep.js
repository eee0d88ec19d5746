import {
  bidderRefusal,
  phaseRefusal,
} from "../../../functions/auction/bidRefusals.js";
import { nextAmount } from "../../../functions/auction/increments.js";
import { formatMoney } from "../../../functions/auction/money.js";
import { takesBids, windowsOf } from "../../../functions/auction/windows.js";
import { PHASE_DISPLAY } from "../../constants/labels.js";
import { useSession } from "../../contexts/SessionContext.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useIsHighBidder } from "../../hooks/useMyBids.js";
import { useLotPhase } from "../../hooks/useServerTime.js";
import { AmountPanel } from "../common/AmountPanel.js";
import { Button } from "../common/Button.js";
import { StatusMessage } from "../common/StatusMessage.js";
import { MaxBidForm } from "./MaxBidForm.js";

export const AmountStep = ({ lot, sheet }) => {
  const { profile } = useSession();
  const { formatDateTime } = useLocale();
  const phase = useLotPhase(lot);
  const isHighBidder = useIsHighBidder(lot);
  const refusal = phaseRefusal(phase) ?? bidderRefusal(profile, lot);

  if (refusal) {
    const opensAt = windowsOf(lot.endAt).proxyOpensAt;
    return (
      <>
        <StatusMessage
          icon={
            takesBids(phase) ? "hand-left-outline" : PHASE_DISPLAY[phase].icon
          }
          tone="amber"
          title={refusal.message}
          text={
            phase === "upcoming" && `Max bids open ${formatDateTime(opensAt)}.`
          }
        />
        <Button title="Done" onPress={sheet.closeSheet} />
      </>
    );
  }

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
