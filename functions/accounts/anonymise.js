import { FieldValue } from "firebase-admin/firestore";
import pMap from "p-map";
import {
  alertsOf,
  messagesFrom,
  salesOf,
  threadsOf,
  watchesOf,
} from "./queries.js";

const REMOVED = "Message removed";

const forEachMatch = async (query, change) =>
  pMap((await query.get()).docs, change, { concurrency: 20 });

export const deleteMatches = (query) =>
  forEachMatch(query, ({ ref }) => ref.delete());

/** A reply sent for a dealer stays in the bidder's thread, without its words. */
const blankMessage = (db, message) =>
  db.runTransaction(async (transaction) => {
    const thread = await transaction.get(message.ref.parent.parent);
    transaction.update(message.ref, { body: REMOVED });
    if (thread.get("lastMessageAt")?.isEqual(message.get("createdAt"))) {
      transaction.update(thread.ref, { lastMessage: REMOVED });
    }
  });

/** Removes everything that names a user. Bids stay, under an id that leads to nobody. */
export const anonymise = async (db, userId) => {
  const user = { userId };
  await Promise.all([
    // Whole threads go, because the dealer's replies can name the bidder too.
    forEachMatch(threadsOf(db, user), ({ ref }) => db.recursiveDelete(ref)),
    forEachMatch(salesOf(db, user), ({ ref }) =>
      ref.update({ bidderName: "", bidderPhone: "" }),
    ),
    deleteMatches(watchesOf(db, user)),
    deleteMatches(alertsOf(db, user)),
  ]);
  for (const message of (await messagesFrom(db, user).get()).docs)
    await blankMessage(db, message);

  await db.doc(`users/${userId}`).update({
    firstName: "",
    lastName: "",
    email: "",
    phone: "",
    region: "",
    reviewAt: FieldValue.delete(),
  });
};
