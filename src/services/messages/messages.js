import { doc } from "firebase/firestore";
import { getViewerKey } from "../cache/queryKeys.js";
import {
  buildBidderUnreadQuery,
  buildDealerUnreadQuery,
  buildMessagesQuery,
  buildThreadsQuery,
} from "../firebase/queries.js";

// `viewer` is the signed-in user's `{ userId, dealerId }`.

export const getThreadsSubscription = (viewer, count) => ({
  queryKey: getViewerKey(viewer, "threads", count),
  getSource: (db) => buildThreadsQuery(db, { ...viewer, count }),
});

export const getUnreadThreadsSubscription = (viewer, side) => ({
  queryKey: getViewerKey(viewer, "unreadThreads", side),
  getSource: (db) =>
    side === "dealer"
      ? buildDealerUnreadQuery(db, viewer)
      : buildBidderUnreadQuery(db, viewer),
});

export const getThreadSubscription = (viewer, threadId) => ({
  queryKey: getViewerKey(viewer, "thread", threadId),
  getSource: (db) => doc(db, "threads", threadId),
});

export const getMessagesSubscription = (viewer, threadId, count) => ({
  queryKey: getViewerKey(viewer, "messages", threadId, count),
  getSource: (db) => buildMessagesQuery(db, { threadId, count }),
});

export const markThreadRead = ({ callFunction }, threadId) =>
  callFunction("markThreadRead", { threadId });
