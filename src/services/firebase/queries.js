import {
  Timestamp,
  collection,
  limit,
  or,
  orderBy,
  query,
  where,
} from "firebase/firestore";

const buildQuery = (db, path, ...constraints) =>
  query(collection(db, path), ...constraints.filter(Boolean));
const toTimestamp = (time) => Timestamp.fromMillis(time);
const whereOwnerIs = (userId) => where("userId", "==", userId);

export const buildMediaQuery = (db, { lotId }) =>
  buildQuery(db, "media", where("lotId", "==", lotId), orderBy("order"));

export const buildBidHistoryQuery = (db, { lotId, count }) =>
  buildQuery(
    db,
    "bidEvents",
    where("lotId", "==", lotId),
    orderBy("sequence", "desc"),
    limit(count),
  );

export const buildAuctionsQuery = (db, { time }) =>
  buildQuery(
    db,
    "auctions",
    where("endAt", ">", toTimestamp(time)),
    orderBy("endAt", "desc"),
  );

export const buildSoldLotsQuery = (db, { auctionId, industry }) =>
  buildQuery(
    db,
    "lots",
    where("auctionId", "==", auctionId),
    where("state", "==", "sold"),
    industry && where("industry", "==", industry),
    orderBy("currentPrice", "desc"),
    orderBy("lotNumber"),
  );

export const buildDealerLotsQuery = (
  db,
  { dealerId, endAt, noBids, underReserve },
) =>
  buildQuery(
    db,
    "lots",
    where("dealerId", "==", dealerId),
    noBids && where("bidCount", "==", 0),
    underReserve && where("reserveStatus", "==", "not-met"),
    // As a range, one week is served by the same index as all weeks.
    endAt && where("endAt", ">=", toTimestamp(endAt)),
    endAt && where("endAt", "<=", toTimestamp(endAt)),
    orderBy("endAt", "desc"),
    orderBy("lotNumber"),
  );

export const buildRecentBidsQuery = (db, { userId, time }) =>
  buildQuery(
    db,
    "maxBids",
    whereOwnerIs(userId),
    where("closesAt", ">", toTimestamp(time)),
    orderBy("closesAt"),
  );

export const buildClosedBidsQuery = (db, { userId, time }) =>
  buildQuery(
    db,
    "maxBids",
    whereOwnerIs(userId),
    where("closesAt", "<=", toTimestamp(time)),
    orderBy("closesAt", "desc"),
    orderBy("lotId"),
  );

export const buildWatchesQuery = (db, { userId }) =>
  buildQuery(db, "watches", whereOwnerIs(userId), orderBy("createdAt", "desc"));

export const buildAlertsQuery = (db, { userId, count }) =>
  buildQuery(
    db,
    "alerts",
    whereOwnerIs(userId),
    orderBy("createdAt", "desc"),
    limit(count),
  );

export const buildThreadsQuery = (db, { userId, dealerId, count }) => {
  const isBidder = where("bidderId", "==", userId);
  return buildQuery(
    db,
    "threads",
    dealerId ? or(isBidder, where("dealerId", "==", dealerId)) : isBidder,
    orderBy("lastMessageAt", "desc"),
    limit(count),
  );
};

export const buildBidderUnreadQuery = (db, { userId }) =>
  buildQuery(
    db,
    "threads",
    where("bidderId", "==", userId),
    where("bidderUnread", ">", 0),
  );

export const buildDealerUnreadQuery = (db, { dealerId }) =>
  buildQuery(
    db,
    "threads",
    where("dealerId", "==", dealerId),
    where("dealerUnread", ">", 0),
  );

export const buildMessagesQuery = (db, { threadId, count }) =>
  buildQuery(
    db,
    `threads/${threadId}/messages`,
    orderBy("createdAt", "desc"),
    limit(count),
  );
