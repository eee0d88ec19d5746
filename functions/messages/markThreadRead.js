import { Timestamp } from "firebase-admin/firestore";
import { activeUser } from "../accounts/activeUser.js";
import { otherSide, sideOf, unreadField } from "../auction/threads.js";
import { unreadMessages, unreadThreadAlerts } from "./queries.js";
import { refusal } from "./sendMessage.js";

/** Marks the other side's messages read, and the reader's alerts about them. */
export const markThreadRead = async (
  { db, clock },
  { userId, input: { threadId } },
) => {
  const user = activeUser(await db.doc(`users/${userId}`).get());
  const alerts = await unreadThreadAlerts(db, { userId, threadId }).get();

  await db.runTransaction(async (transaction) => {
    const thread = await transaction.get(db.doc(`threads/${threadId}`));
    const side = thread.exists && sideOf(thread.data(), user);
    if (!side) throw refusal("forbidden");

    const messages = await transaction.get(
      unreadMessages(db, { threadId, side: otherSide(side) }),
    );
    const readAt = Timestamp.fromMillis(clock.now());
    for (const { ref } of [...messages.docs, ...alerts.docs])
      transaction.update(ref, { readAt });
    transaction.update(thread.ref, { [unreadField(side)]: 0 });
  });
};
