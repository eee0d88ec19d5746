import { nextAmount } from "./increments.js";
import { MAX_AMOUNT, formatMoney, formatNumber, isAmount } from "./money.js";
import { reserveStatusOf } from "./outcome.js";
import { lotPhaseAt, takesBids } from "./windows.js";

export const BID_TYPES = ["max", "live", "reserve"];

export const REFUSAL_MESSAGES = {
  "not-open": "Bidding not open",
  closed: "Lot has closed",
  withdrawn: "This lot has been withdrawn",
  invalid: `Bid a whole amount, up to ${formatNumber(MAX_AMOUNT)}`,
  "max-only": "Only max bids are taken until live bidding opens",
  "already-leading": "You're already the high bidder",
  "not-leading": "Only the high bidder can meet the reserve",
  "reserve-met": "This lot has no reserve left to meet",
  "below-reserve": "Your max doesn't cover the reserve",
  "signed-out": "Sign in to bid",
  unverified: "Verify your card before your first bid",
  suspended: "Bidding is suspended on this account",
  "own-lot": "You can't bid on your own dealership's lot",
  "no-lot": "This lot can't be found",
  "too-many": "Too many bids in one minute. Wait a moment, then bid again",
  busy: "The auction was too busy to take your bid. It was not placed",
  cancelled: "This bid was cancelled before it was placed",
};

/** A reason with its message, as a bid's ledger entry and its caller get them. */
export const refusal = (reason, message = REFUSAL_MESSAGES[reason]) => ({
  reason,
  message,
});

/** Why this user's record may not bid on this lot, or null. */
export const bidderRefusal = (user, lot) => {
  if (user?.deletedAt) return refusal("signed-out");
  if (user?.suspendedAt) return refusal("suspended");
  if (!user?.bidderVerified) return refusal("unverified");
  return user.dealerId && user.dealerId === lot.dealerId
    ? refusal("own-lot")
    : null;
};

/** Why a lot in this phase takes no bid at all, or null. */
export const phaseRefusal = (phase) => {
  if (takesBids(phase)) return null;
  return refusal(
    { upcoming: "not-open", withdrawn: "withdrawn" }[phase] ?? "closed",
  );
};

const reserveRefusal = (lot, secret, bid, ownMax) => {
  if (lot.highBidderId !== bid.userId) return refusal("not-leading");
  if (reserveStatusOf(lot, secret) !== "not-met") return refusal("reserve-met");
  return ownMax < secret.reservePrice ? refusal("below-reserve") : null;
};

/** Why the rules refuse this bid, or null. `ownMax` is 0 for a new bidder. */
export const bidRefusal = (lot, secret, bid, ownMax) => {
  const phase = lotPhaseAt(lot, bid.arrivedAt);
  if (!takesBids(phase)) return phaseRefusal(phase);
  if (bid.type === "reserve") return reserveRefusal(lot, secret, bid, ownMax);
  if (!isAmount(bid.amount)) return refusal("invalid");
  if (bid.type === "live" && phase === "proxy") return refusal("max-only");
  if (bid.type === "live" && lot.highBidderId === bid.userId) {
    return refusal("already-leading");
  }
  if (bid.amount <= ownMax) {
    const max = formatMoney(ownMax, lot.currency);
    return refusal(
      "max-not-raised",
      `Your max is already ${max}. You can only raise it`,
    );
  }
  const next = nextAmount(lot);
  if (bid.amount >= next) return null;
  return {
    ...refusal(
      "too-low",
      `The next allowed bid is ${formatMoney(next, lot.currency)}`,
    ),
    nextAmount: next,
  };
};
