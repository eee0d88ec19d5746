import { takesBids, windowsOf } from "../../../functions/auction/windows.js";
import { PHASE_DISPLAY } from "../../constants/labels.js";
import { useLocale } from "../../hooks/useLocale.js";
import { Button } from "../common/Button.js";
import { StatusMessage } from "../common/StatusMessage.js";

/** Shows a `refusal` that is known without a request: the lot's `phase` or the user's account forbids a bid. */
export const RefusalStep = ({ lot, phase, refusal, onDone }) => {
  const { formatDateTime } = useLocale();
  const { proxyOpensAt } = windowsOf(lot.endAt);
  return (
    <>
      <StatusMessage
        icon={
          takesBids(phase) ? "hand-left-outline" : PHASE_DISPLAY[phase].icon
        }
        tone="amber"
        title={refusal.message}
        text={
          phase === "upcoming" &&
          `Max bids open ${formatDateTime(proxyOpensAt)}.`
        }
      />
      <Button title="Done" onPress={onDone} />
    </>
  );
};
