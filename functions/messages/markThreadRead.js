import { Timestamp } from "firebase-admin/firestore";
import { activeUser } from "../accounts/activeUser.js";
import { otherSide, sideOf, unreadField } from "../auction/threads.js";
import { readDocument } from "../platform/documents.js";
import { retryOnConflict, writeIfUnchanged } from "./conflicts.js";
import { unreadMessages, unreadThreadAlerts } from "./queries.js";
import { createRefusal } from "./refusals.js";

/** Sets `readAt` on the other side's messages and resets the unread counter. Returns the thread. */
const markMessagesRead = async (db, { threadId, user, readAt }) => {
  const threadSnapshot = await db.doc(`threads/${threadId}`).get();
  const thread = readDocument(threadSnapshot);
  const side = thread && sideOf(thread, user);
  if (!side) throw createRefusal("forbidden");
  if (thread[unreadField(side)] === 0) return thread;

  const messages = await unreadMessages(db, {
    threadId,
    side: otherSide(side),
  }).get();
  const batch = db.batch();
  writeIfUnchanged(batch, threadSnapshot, { [unreadField(side)]: 0 });
  for (const { ref } of messages.docs) batch.update(ref, { readAt });
  await batch.commit();
  return thread;
};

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
  const thread = await retryOnConflict(() =>
    markMessagesRead(db, { threadId, user, readAt }),
  );
  await markAlertsRead(db, { thread, user, readAt });
};
