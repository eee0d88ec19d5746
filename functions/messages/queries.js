export const usersOfDealer = (db, { dealerId }) =>
  db.collection("users").where("dealerId", "==", dealerId);

export const unreadMessages = (db, { threadId, side }) =>
  db
    .collection(`threads/${threadId}/messages`)
    .where("side", "==", side)
    .where("readAt", "==", null);

export const unreadThreadAlerts = (db, { userId, threadId }) =>
  db
    .collection("alerts")
    .where("userId", "==", userId)
    .where("threadId", "==", threadId)
    .where("readAt", "==", null);
