import { bidRefusal } from "./bidRefusals.js";
import { nextAmount, oneStepAbove } from "./increments.js";
import { reserveStatusOf } from "./outcome.js";

/** A lot's public bidding fields before any bid. */
export const openingState = ({ startingPrice }, secret) => ({
  currentPrice: startingPrice,
  highBidderId: null,
  bidCount: 0,
  reserveStatus: reserveStatusOf({ bidCount: 0 }, secret),
});

/** The public events that an accepted bid causes. The last one names the leader and the price. */
const eventsOf = (lot, secret, bid, leader) => {
  const placed = (amount) => ({ userId: bid.userId, amount, source: "live" });
  const defended = (amount) => ({
    userId: leader.userId,
    amount,
    source: "proxy_auto",
  });

  if (bid.type === "reserve") return [placed(secret.reservePrice)];
  if (!leader) return [placed(nextAmount(lot))];
  if (leader.userId === bid.userId) return [];
  if (bid.amount <= leader.max) {
    return [
      placed(bid.amount),
      defended(Math.min(leader.max, oneStepAbove(bid.amount))),
    ];
  }
  const takeover = placed(Math.min(bid.amount, oneStepAbove(leader.max)));
  return leader.max > lot.currentPrice
    ? [defended(leader.max), takeover]
    : [takeover];
};

/**
 * Resolves one bid, `{ userId, type, amount, arrivedAt }`, against a lot and its secret,
 * `{ reservePrice, bidders: [{ userId, max }] }`. A bidder's place in `bidders` is their
 * public number. Returns `{ refusal }`, or the new `lot` and `secret` with `events` and `reply`.
 */
export const applyBid = (lot, secret, bid) => {
  const bidders = [...(secret.bidders ?? [])];
  const placeOf = (userId) =>
    bidders.findIndex((bidder) => bidder.userId === userId);
  const place = placeOf(bid.userId);
  const ownMax = bidders[place]?.max ?? 0;

  const refusal = bidRefusal(lot, secret, bid, ownMax);
  if (refusal) return { refusal };

  const events = eventsOf(lot, secret, bid, bidders[placeOf(lot.highBidderId)]);
  const max = bid.type === "reserve" ? ownMax : bid.amount;
  bidders[place < 0 ? bidders.length : place] = { userId: bid.userId, max };

  const last = events.at(-1);
  const next = {
    ...lot,
    currentPrice: last?.amount ?? lot.currentPrice,
    highBidderId: last?.userId ?? lot.highBidderId,
    bidCount: lot.bidCount + events.length,
  };
  next.reserveStatus = reserveStatusOf(next, secret);

  return {
    lot: next,
    secret: { ...secret, bidders },
    events: events.map((event) => ({
      ...event,
      bidderNumber: placeOf(event.userId) + 1,
    })),
    reply: {
      status: next.highBidderId === bid.userId ? "leading" : "outbid",
      currentPrice: next.currentPrice,
      nextAmount: nextAmount(next),
      bidCount: next.bidCount,
      yourMax: max,
      reserveStatus: next.reserveStatus,
    },
  };
};
