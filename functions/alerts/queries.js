import { Timestamp } from "firebase-admin/firestore";

export const undeliveredAlerts = (db) =>
  db.collection("alerts").where("delivery", "==", "pending");

export const auctionsEndingBetween = (db, { from, to }) =>
  db
    .collection("auctions")
    .where("endAt", ">", Timestamp.fromMillis(from))
    .where("endAt", "<=", Timestamp.fromMillis(to));

export const buildAuctionLotsQuery = (db, { auctionIds }) =>
  db.collection("lots").where("auctionId", "in", auctionIds);

export const buildAuctionMaxBidsQuery = (db, { auctionIds }) =>
  db.collection("maxBids").where("auctionId", "in", auctionIds);

export const watchesOfLotsBetween = (db, { first, last }) =>
  db
    .collection("watches")
    .where("lotId", ">=", first)
    .where("lotId", "<=", last);
