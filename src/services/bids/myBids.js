import { doc } from "firebase/firestore";
import { DAY_MS } from "../../../functions/auction/windows.js";
import { getUserKey } from "../cache/queryKeys.js";
import { getPaginationOptions } from "../firebase/pagination.js";
import {
  buildClosedBidsQuery,
  buildRecentBidsQuery,
} from "../firebase/queries.js";

/** Margin for a device clock that is ahead, since the listener may start before the first sync. */
const CLOCK_SKEW_MARGIN_MS = 2 * DAY_MS;

export const getOwnBidSubscription = (userId, lotId) => ({
  queryKey: getUserKey(userId, "bid", lotId),
  getSource: (db) => doc(db, "maxBids", `${lotId}_${userId}`),
});

/** Subscribes to the user's bids on open and recently closed lots, ordered by `closesAt`. */
export const getRecentBidsSubscription = ({ clock }, userId) => ({
  queryKey: getUserKey(userId, "recentBids"),
  getSource: (db) =>
    buildRecentBidsQuery(db, {
      userId,
      time: clock.now() - CLOCK_SKEW_MARGIN_MS,
    }),
});

/** `latestCloseTime` is the latest close known to have happened, in case the clock is slightly behind it. */
export const getPreviousBidsOptions = (
  { db, clock },
  userId,
  latestCloseTime,
) =>
  getPaginationOptions({
    queryKey: getUserKey(userId, "previousBids"),
    buildQuery: () =>
      buildClosedBidsQuery(db, {
        userId,
        time: Math.max(clock.now(), latestCloseTime),
      }),
    getCursorValues: (bid) => [new Date(bid.closesAt), bid.lotId],
  });
