export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** How long before the end max bids open, and one-tap bids. */
export const PROXY_MS = 7 * DAY_MS;
export const LIVE_MS = DAY_MS;

/** A bid commits within this long of its arrival, or is refused as `busy`. */
export const BID_DEADLINE_MS = 30_000;

/** Outlasts the bid deadline, so every instance finishes before outcomes are set. */
export const CLOSING_MS = BID_DEADLINE_MS + 5_000;

export const OPEN_STATES = ["upcoming", "proxy", "live"];

/** `withdrawn`, `sold` and `unsold` never change again. */
export const isFinal = (lot) => !OPEN_STATES.includes(lot.state);

export const windowsOf = (endAt) => ({
  proxyOpensAt: endAt - PROXY_MS,
  liveOpensAt: endAt - LIVE_MS,
  endAt,
});

/** An auction's state at a moment. Windows are half-open. */
export const auctionStateAt = (endAt, now) => {
  const { proxyOpensAt, liveOpensAt } = windowsOf(endAt);
  if (now < proxyOpensAt) return "scheduled";
  if (now < liveOpensAt) return "proxy";
  if (now < endAt) return "live";
  return now < endAt + CLOSING_MS ? "closing" : "closed";
};

/** The state that an unsettled lot mirrors from its auction. */
export const lotStateIn = (auctionState) =>
  ({ scheduled: "upcoming", proxy: "proxy" })[auctionState] ?? "live";

/**
 * Where a lot stands at a moment, judged by the clock because `state` may lag:
 * one of its states, or `closing` between its end and its outcome.
 */
export const lotPhaseAt = (lot, now) => {
  if (isFinal(lot)) return lot.state;
  if (now >= lot.endAt) return "closing";
  return lotStateIn(auctionStateAt(lot.endAt, now));
};

export const takesBids = (phase) => phase === "proxy" || phase === "live";
