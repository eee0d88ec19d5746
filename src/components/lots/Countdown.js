import { takesBids } from "../../../functions/auction/windows.js";
import { PHASE_DISPLAY } from "../../constants/labels.js";
import { useLotPhase, useServerTime } from "../../hooks/useServerTime.js";
import { formatDuration } from "../../utils/duration.js";
import { Tag } from "../common/Tag.js";

/** Renders the time until `endTime` as a string, for use inside `Text`. A tick re-renders only this component. */
export const Countdown = ({ endTime }) =>
  useServerTime((now) => formatDuration(endTime - now));

/** Shows the time remaining while `lot` accepts bids, and its phase otherwise. */
export const CountdownTag = ({ lot }) => {
  const phase = useLotPhase(lot);
  const display = PHASE_DISPLAY[phase];
  if (!takesBids(phase)) return <Tag {...display} />;
  return (
    <Tag
      tone={display.tone}
      icon="time-outline"
      label={<Countdown endTime={lot.endAt} />}
    />
  );
};
