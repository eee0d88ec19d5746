export const MESSAGING_DISABLED_MESSAGE =
  "This seller takes calls, not messages";

export const threadIdOf = (lotId, bidderId) => `${lotId}_${bidderId}`;

/** The side of a thread or a sale that a user is on: `dealer`, `bidder` or null. */
export const sideOf = ({ bidderId, dealerId }, user) => {
  if (user.id === bidderId) return "bidder";
  return user.role === "dealer" && user.dealerId === dealerId ? "dealer" : null;
};

export const otherSide = (side) => (side === "dealer" ? "bidder" : "dealer");

/** The thread's field that counts what a side has not read. */
export const unreadField = (side) => `${side}Unread`;
