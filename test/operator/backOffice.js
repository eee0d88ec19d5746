import { Timestamp } from "firebase-admin/firestore";
import { auctionRecord } from "../../functions/catalogue/records.js";
import { LISTING } from "../support/auctions.js";
import { db } from "../support/server.js";

/** Stores a live lot and its auction under generated ids, as the back office does. Returns the lot's id. */
export const addBackOfficeLot = async ({ endAt }, fields) => {
  const auction = await db
    .collection("auctions")
    .add(auctionRecord(endAt, "live").data);
  const { specs, ...listing } = LISTING;
  const lot = db.collection("lots").doc();
  await db
    .batch()
    .set(db.doc(`lotSecrets/${lot.id}`), { reservePrice: null })
    .set(lot, {
      ...listing,
      auctionId: auction.id,
      endAt: Timestamp.fromMillis(endAt),
      state: "live",
      currentPrice: listing.startingPrice,
      bidCount: 0,
      ...fields,
    })
    .commit();
  return lot.id;
};
