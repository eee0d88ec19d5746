import { Timestamp } from "firebase-admin/firestore";
import pMap from "p-map";
import { standingOf } from "../auction/outcome.js";
import { DAY_MS, HOUR_MS, isFinal } from "../auction/windows.js";
import { readDocument } from "../platform/documents.js";
import { anonymiseUser, deleteMatches } from "./anonymise.js";
import {
  maxBidsClosingAfter,
  pushTokensOf,
  usersDueForReview,
} from "./queries.js";

/** How long after a win the dealer may still need the winner's name and phone. */
const FRESH_WIN_MS = 14 * DAY_MS;

/** Short of the promised 30 days, so that a late run still keeps the promise. */
const LONGEST_KEEP_MS = 29 * DAY_MS;

const isStillNeeded = async (db, userId, now) => {
  const bids = await maxBidsClosingAfter(db, {
    userId,
    time: now - FRESH_WIN_MS,
  }).get();
  if (bids.empty) return false;
  const lots = await db.getAll(
    ...bids.docs.map((bid) => db.doc(`lots/${bid.get("lotId")}`)),
  );
  return lots
    .map(readDocument)
    .some((lot) => !isFinal(lot) || standingOf(lot, userId) === "won");
};

/** Deletes the Auth user, then anonymises `snapshot` or schedules its next review. Idempotent. */
const advanceDeletion = async ({ db, auth, clock }, snapshot) => {
  const { id: userId, deletedAt } = readDocument(snapshot);
  await auth.deleteUser(userId).catch((error) => {
    if (error.code !== "auth/user-not-found") throw error;
  });
  await deleteMatches(pushTokensOf(db, { userId }));

  const now = clock.now();
  if (
    now < deletedAt + LONGEST_KEEP_MS &&
    (await isStillNeeded(db, userId, now))
  ) {
    await snapshot.ref.update({
      reviewAt: Timestamp.fromMillis(now + HOUR_MS),
    });
  } else {
    await anonymiseUser(db, userId);
  }
};

/** The mark is written first, so the schedule finishes a deletion that was cut off. */
export const deleteAccount = async (context, userId) => {
  const ref = context.db.doc(`users/${userId}`);
  if (!(await ref.get()).get("deletedAt")) {
    const now = Timestamp.fromMillis(context.clock.now());
    await ref.set({ deletedAt: now, reviewAt: now }, { merge: true });
  }
  await advanceDeletion(context, await ref.get());
};

export const reviewDeletedAccounts = async (context) => {
  const due = await usersDueForReview(context.db, {
    now: context.clock.now(),
  }).get();
  await pMap(due.docs, (user) => advanceDeletion(context, user), {
    concurrency: 4,
    stopOnError: false,
  });
};
