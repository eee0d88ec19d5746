import { Timestamp } from "firebase-admin/firestore";

export const auctionsEndingAt = (db, { endAt }) =>
  db.collection("auctions").where("endAt", "==", Timestamp.fromMillis(endAt));

export const lotsOfAuctions = (db, { auctionIds }) =>
  db.collection("lots").where("auctionId", "in", auctionIds);

export const lotsNumbered = (db, { auctionIds, lotNumbers }) =>
  lotsOfAuctions(db, { auctionIds }).where("lotNumber", "in", lotNumbers);

export const mediaOfLots = (db, { lotIds }) =>
  db.collection("media").where("lotId", "in", lotIds);

export const mediaOfLotRange = (db, { firstLotId, lastLotId }) =>
  db
    .collection("media")
    .where("lotId", ">=", firstLotId)
    .where("lotId", "<=", lastLotId);
