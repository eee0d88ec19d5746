import { Filter, Timestamp } from "firebase-admin/firestore";
import { INDUSTRIES } from "../auction/lots.js";
import {
  CLOSING_MS,
  LIVE_MS,
  OPEN_STATES,
  PROXY_MS,
} from "../auction/windows.js";

/** The lot fields that every job reads. */
const LOT_FIELDS = [
  ...["state", "endAt", "auctionId", "dealerId", "currency"],
  ...["currentPrice", "highBidderId", "bidCount", "reserveStatus"],
  ...["lotNumber", "year", "manufacturer", "model", "category"],
];

/** A query must select its `orderBy` fields, or the SDK cannot resume its stream. */
const selectLots = (db, ...extraFields) =>
  db.collection("lots").select(...LOT_FIELDS, ...extraFields);

export const unclosedAuctions = (db) =>
  db
    .collection("auctions")
    .where("state", "in", ["scheduled", "proxy", "live", "closing"]);

/** Open lots whose state is not the one for `now`. */
export const lotsOutOfStep = (db, { now }) => {
  const ending = (state, comparison, fromNow) =>
    Filter.and(
      Filter.where("state", "==", state),
      Filter.where("endAt", comparison, Timestamp.fromMillis(now + fromNow)),
    );
  return selectLots(db)
    .where(
      Filter.or(
        ending("upcoming", "<=", PROXY_MS),
        ending("proxy", ">", PROXY_MS),
        ending("proxy", "<=", LIVE_MS),
        ending("live", ">", LIVE_MS),
        ending("live", "<=", -CLOSING_MS),
      ),
    )
    .orderBy("endAt");
};

export const openLotsChanged = (db, { since }) =>
  selectLots(db, "updatedAt")
    .where("industry", "in", INDUSTRIES)
    .where("state", "in", OPEN_STATES)
    .where("updatedAt", ">", Timestamp.fromMillis(since))
    .orderBy("updatedAt");

export const withdrawnLots = (db, { endingFrom }) =>
  selectLots(db, "bidsVoidedAt")
    .where("state", "==", "withdrawn")
    .where("endAt", ">=", Timestamp.fromMillis(endingFrom))
    .orderBy("endAt");

export const maxBidsOn = (db, { lotId }) =>
  db.collection("maxBids").where("lotId", "==", lotId);

export const watchesOn = (db, { lotId }) =>
  db.collection("watches").where("lotId", "==", lotId);
