import { Timestamp } from "firebase-admin/firestore";

export const undeliveredAlerts = (db) =>
  db.collection("alerts").where("delivery", "==", "pending");

export const auctionsEndingBetween = (db, { from, to }) =>
  db
    .collection("auctions")
    .where("endAt", ">", Timestamp.fromMillis(from))
    .where("endAt", "<=", Timestamp.fromMillis(to));

export const lotsOfAuction = (db, { auctionId }) =>
  db.collection("lots").where("auctionId", "==", auctionId);

export const maxBidsOfAuction = (db, { auctionId }) =>
  db.collection("maxBids").where("auctionId", "==", auctionId);

export const watchesOfLotsBetween = (db, { first, last }) =>
  db
    .collection("watches")
    .where("lotId", ">=", first)
    .where("lotId", "<=", last);
