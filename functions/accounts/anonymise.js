import { groupBy } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import pMap from "p-map";
import {
  alertsOf,
  messagesFrom,
  salesOf,
  threadsOf,
  watchesOf,
} from "./queries.js";

const REDACTED_BODY = "Message removed";
const WRITE_CONCURRENCY = 20;

const forEachMatch = async (query, callback) =>
  pMap((await query.get()).docs, callback, { concurrency: WRITE_CONCURRENCY });

export const deleteMatches = (query) =>
  forEachMatch(query, ({ ref }) => ref.delete());

/** Deletes the thread document last, so that a rerun after an interruption still finds its messages. */
const deleteThread = async ({ ref }) => {
  await deleteMatches(ref.collection("messages"));
  await ref.delete();
};

/** Replaces the bodies of `messages`, which share one thread, and that thread's preview of them. */
const redactThreadMessages = (db, messages) =>
  db.runTransaction(async (transaction) => {
    const [thread, ...storedMessages] = await transaction.getAll(
      messages[0].ref.parent.parent,
      ...messages.map(({ ref }) => ref),
    );
    for (const message of storedMessages.filter(({ exists }) => exists)) {
      transaction.update(message.ref, { body: REDACTED_BODY });
      if (thread.get("lastMessageAt")?.isEqual(message.get("createdAt")))
        transaction.update(thread.ref, { lastMessage: REDACTED_BODY });
    }
  });

/** Redacts the replies that `userId` sent for a dealer, which stay in other users' threads. */
const redactSentMessages = async (db, userId) => {
  const { docs } = await messagesFrom(db, { userId }).get();
  const messagesByThread = groupBy(
    docs.filter((message) => message.get("body") !== REDACTED_BODY),
    (message) => message.get("threadId"),
  );
  await pMap(
    Object.values(messagesByThread),
    (messages) => redactThreadMessages(db, messages),
    { concurrency: WRITE_CONCURRENCY },
  );
};

/** Removes the personal data of `userId`. Bids are kept under the bare user id. Idempotent. */
export const anonymiseUser = async (db, userId) => {
  const user = { userId };
  await Promise.all([
    // Whole threads are deleted, because the dealer's replies can name the bidder too.
    forEachMatch(threadsOf(db, user), deleteThread),
    forEachMatch(salesOf(db, user), ({ ref }) =>
      ref.update({ bidderName: "", bidderPhone: "" }),
    ),
    deleteMatches(watchesOf(db, user)),
    deleteMatches(alertsOf(db, user)),
  ]);
  await redactSentMessages(db, userId);

  await db.doc(`users/${userId}`).update({
    firstName: "",
    lastName: "",
    email: "",
    phone: "",
    region: "",
    reviewAt: FieldValue.delete(),
  });
};
