import { formatMoney } from "../../../functions/auction/money.js";
import { takesBids } from "../../../functions/auction/windows.js";
import { BID_STATUS_DISPLAY, RESERVE_DISPLAY } from "../../constants/labels.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { useCanBidNextAmount } from "../../hooks/useMyBids.js";
import { useLotPhase } from "../../hooks/useServerTime.js";
import { describeBidResult } from "../../utils/bidResult.js";
import { getPriceLabel } from "../../utils/format.js";
import { Button } from "../common/Button.js";
import { DetailTable } from "../common/DetailTable.js";
import { Spinner } from "../common/Spinner.js";
import { StatusMessage } from "../common/StatusMessage.js";
import { ReserveOffer } from "./ReserveOffer.js";

const REFUSED_DISPLAY = { icon: "hand-left-outline", tone: "amber" };
const RESOLVING_TITLE = "Checking your bid";

export const ResolvingStep = () => {
  useAnnouncement(RESOLVING_TITLE);
  return (
    <>
      <StatusMessage
        icon="cellular-outline"
        tone="blue"
        title={RESOLVING_TITLE}
        text="The answer hasn't reached this phone yet. There's no need to bid again: we'll tell you whether it counted, even if you close the app."
      />
      <Spinner size="large" />
    </>
  );
};

export const ResultStep = ({ lot, sheet }) => {
  const phase = useLotPhase(lot);
  const canBidNextAmount = useCanBidNextAmount(lot);
  const result = describeBidResult(lot, sheet.submission);
  useAnnouncement(result.title);

  const { icon, tone } = BID_STATUS_DISPLAY[result.status] ?? REFUSED_DISPLAY;
  const formatAmount = (amount) => amount && formatMoney(amount, lot.currency);
  const canRetry = result.canRetry && takesBids(phase);
  const canRetryNextAmount = canRetry && canBidNextAmount;

  return (
    <>
      <StatusMessage
        icon={icon}
        tone={tone}
        title={result.title}
        text={result.text}
      />
      <DetailTable
        rows={[
          [
            getPriceLabel(lot),
            formatAmount(result.currentPrice),
            RESERVE_DISPLAY[lot.reserveStatus]?.label,
          ],
          ["Your max", formatAmount(result.maxAmount)],
        ]}
      />
      {result.status === "leading" && (
        <ReserveOffer
          lot={lot}
          onAccept={() => sheet.setDraftBid({ type: "reserve" })}
        />
      )}
      {canRetryNextAmount && (
        <Button
          title={`Bid ${formatAmount(result.nextAmount)}`}
          onPress={() =>
            sheet.setDraftBid({ type: "live", amount: result.nextAmount })
          }
        />
      )}
      {canRetry && (
        <Button
          variant={canRetryNextAmount ? "outline" : "solid"}
          title="Set max bid"
          onPress={() => sheet.setDraftBid(null)}
        />
      )}
      <Button
        variant={canRetry ? "text" : "solid"}
        title="Done"
        onPress={sheet.closeSheet}
      />
    </>
  );
};
