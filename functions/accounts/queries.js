import { Timestamp } from "firebase-admin/firestore";

const whose =
  (collection, field) =>
  (db, { userId }) =>
    db.collection(collection).where(field, "==", userId);

export const alertsOf = whose("alerts", "userId");
export const pushTokensOf = whose("pushTokens", "userId");
export const watchesOf = whose("watches", "userId");
export const threadsOf = whose("threads", "bidderId");
export const salesOf = whose("sales", "bidderId");

export const messagesFrom = (db, { userId }) =>
  db.collectionGroup("messages").where("senderId", "==", userId);

export const maxBidsClosingAfter = (db, { userId, time }) =>
  db
    .collection("maxBids")
    .where("userId", "==", userId)
    .where("closesAt", ">", Timestamp.fromMillis(time));

export const usersDueForReview = (db, { now }) =>
  db.collection("users").where("reviewAt", "<=", Timestamp.fromMillis(now));
