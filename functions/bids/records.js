import { pick } from "es-toolkit";
import { FieldValue, Timestamp } from "firebase-admin/firestore";
import { alertRecord } from "../alerts/records.js";
import { lotTitle } from "../auction/lots.js";
import { formatMoney } from "../auction/money.js";

// What bidding stores. Each record is `{ path, data }`, to merge into its document.

/** The public lot's fields that bids move. */
export const BIDDING_FIELDS = [
  "currentPrice",
  "highBidderId",
  "bidCount",
  "reserveStatus",
];

export const priceText = (lot) => formatMoney(lot.currentPrice, lot.currency);

export const lotRecord = (lot) => ({
  path: `lots/${lot.id}`,
  data: {
    ...pick(lot, [...BIDDING_FIELDS, "state"]),
    updatedAt: FieldValue.serverTimestamp(),
  },
});

export const secretRecord = (lot, { bidders, lastPlace }) => ({
  path: `lotSecrets/${lot.id}`,
  data: { bidders, lastPlace },
});

export const eventPath = (lot, sequence) => `bidEvents/${lot.id}_${sequence}`;

/** The public history that one accepted bid adds, from what `applyBid` returned. */
export const eventRecords = ({ lot, events }, arrivedAt) =>
  events.map((event, index) => {
    const sequence = lot.bidCount - events.length + index + 1;
    return {
      path: eventPath(lot, sequence),
      data: {
        lotId: lot.id,
        ...event,
        sequence,
        createdAt: Timestamp.fromMillis(arrivedAt),
      },
    };
  });

export const maxBidPath = (lot, userId) => `maxBids/${lot.id}_${userId}`;

/** A bidder's own view of a lot. `firstBidAt` is given when it has to be stored. */
export const maxBidRecord = (lot, { userId, max }, { now, firstBidAt }) => ({
  path: maxBidPath(lot, userId),
  data: {
    lotId: lot.id,
    userId,
    auctionId: lot.auctionId,
    amount: max,
    currency: lot.currency,
    status: lot.highBidderId === userId ? "leading" : "outbid",
    price: lot.currentPrice,
    closesAt: Timestamp.fromMillis(lot.endAt),
    ...(firstBidAt && { createdAt: Timestamp.fromMillis(firstBidAt) }),
    updatedAt: Timestamp.fromMillis(now),
  },
});

/** Tells `userId` that the bid at `place` took their lead. */
export const outbidAlert = (lot, { userId, place, now }) =>
  alertRecord({
    userId,
    type: "outbid",
    cause: `${lot.id}_${place}`,
    now,
    title: `You've been outbid on lot ${lot.lotNumber}`,
    body: `${lotTitle(lot)} is now at ${priceText(lot)}.`,
    lotId: lot.id,
  });
