import { Timestamp } from "firebase-admin/firestore";
import { activeUser } from "../accounts/activeUser.js";
import { otherSide, sideOf, unreadField } from "../auction/threads.js";
import { readDocument } from "../platform/documents.js";
import { unreadMessages, unreadThreadAlerts } from "./queries.js";
import { createRefusal } from "./refusals.js";

/** Sets `readAt` on the other side's messages and resets the unread counter. Returns the thread. */
const markMessagesRead = (db, { threadId, user, readAt }) =>
  db.runTransaction(async (transaction) => {
    const threadRef = db.doc(`threads/${threadId}`);
    const thread = readDocument(await transaction.get(threadRef));
    const side = thread && sideOf(thread, user);
    if (!side) throw createRefusal("forbidden");

    const messages = await transaction.get(
      unreadMessages(db, { threadId, side: otherSide(side) }),
    );
    for (const { ref } of messages.docs) transaction.update(ref, { readAt });
    transaction.update(threadRef, { [unreadField(side)]: 0 });
    return thread;
  });

/** Sets `readAt` on the user's alerts about `thread`, except those after its `lastMessageAt`. */
const markAlertsRead = async (db, { thread, user, readAt }) => {
  const alerts = await unreadThreadAlerts(db, {
    userId: user.id,
    threadId: thread.id,
  }).get();
  const batch = db.batch();
  for (const alert of alerts.docs) {
    if (alert.get("createdAt").toMillis() <= thread.lastMessageAt)
      batch.update(alert.ref, { readAt });
  }
  await batch.commit();
};

export const markThreadRead = async (
  { db, clock },
  { userId, input: { threadId } },
) => {
  const user = activeUser(await db.doc(`users/${userId}`).get());
  const readAt = Timestamp.fromMillis(clock.now());
  const thread = await markMessagesRead(db, { threadId, user, readAt });
  await markAlertsRead(db, { thread, user, readAt });
};
