import { standingOf } from "../../../functions/auction/outcome.js";
import {
  PHASE_DISPLAY,
  RESERVE_DISPLAY,
  BID_STATUS_DISPLAY,
} from "../../constants/labels.js";
import { useSession } from "../../contexts/SessionContext.js";
import { useLotPhase } from "../../hooks/useServerTime.js";
import { Tag } from "../common/Tag.js";

export const PhaseTag = ({ lot }) => (
  <Tag {...PHASE_DISPLAY[useLotPhase(lot)]} />
);

export const ReserveTag = ({ lot }) =>
  lot.reserveStatus && <Tag {...RESERVE_DISPLAY[lot.reserveStatus]} />;

/** Shows the user's status on a lot that they have bid on. */
export const BidStatusTag = ({ lot }) => (
  <Tag {...BID_STATUS_DISPLAY[standingOf(lot, useSession().userId)]} />
);
