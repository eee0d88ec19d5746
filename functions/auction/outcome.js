/** All that the public lot says of its reserve: `none`, `met` or `not-met`. */
export const reserveStatusOf = (lot, { reservePrice }) => {
  if (reservePrice == null) return "none";
  return lot.bidCount > 0 && lot.currentPrice >= reservePrice
    ? "met"
    : "not-met";
};

/** A lot's final state at the close. */
export const outcomeOf = (lot, secret) =>
  lot.bidCount > 0 && reserveStatusOf(lot, secret) !== "not-met"
    ? "sold"
    : "unsold";

/** Where a user who has bid on a lot stands. */
export const standingOf = (lot, userId) => {
  const leads = lot.highBidderId === userId;
  switch (lot.state) {
    case "withdrawn":
      return "withdrawn";
    case "sold":
      return leads ? "won" : "lost";
    case "unsold":
      return leads ? "reserve-not-met" : "lost";
    default:
      return leads ? "leading" : "outbid";
  }
};
