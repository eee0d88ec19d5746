/** Ids only. */
export const lotsToAudit = (db, { auctionIds }) =>
  db.collection("lots").where("auctionId", "in", auctionIds).select();

export const ledgerOfLots = (db, { lotIds }) =>
  db.collection("bidLedger").where("lotId", "in", lotIds);

export const eventsOfLots = (db, { lotIds }) =>
  db.collection("bidEvents").where("lotId", "in", lotIds);

export const maxBidsOfLots = (db, { lotIds }) =>
  db.collection("maxBids").where("lotId", "in", lotIds);
