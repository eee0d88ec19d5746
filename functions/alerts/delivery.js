import { retry } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import { warn } from "firebase-functions/logger";
import pMap from "p-map";
import { pushTokensOf } from "../accounts/queries.js";
import { readDocument } from "../platform/documents.js";
import { undeliveredAlerts } from "./queries.js";

/** How long one attempt has an alert to itself, and so how soon the next may start. */
const ATTEMPT_MS = 45_000;
const MAX_ATTEMPTS = 10;
const QUICK_RETRIES = { retries: 2, delay: 500 };

/** The phones that should get an alert: none if the user turned its type off. */
const phonesFor = async (db, { userId, type }) => {
  const tokens = await pushTokensOf(db, { userId }).get();
  if (tokens.empty) return [];
  const user = readDocument(await db.doc(`users/${userId}`).get());
  return user?.deletedAt || user?.alertPrefs?.[type] === false
    ? []
    : tokens.docs.map(readDocument);
};

/** Takes the next attempt at an alert. Null if it is done, or another run is at it. */
const claim = (db, ref, now) =>
  db.runTransaction(async (transaction) => {
    const alert = readDocument(await transaction.get(ref));
    if (alert?.delivery !== "pending" || now < alert.attempt?.until)
      return null;
    const attempt = {
      number: (alert.attempt?.number ?? 0) + 1,
      reached: alert.attempt?.reached ?? [],
      until: now + ATTEMPT_MS,
    };
    transaction.update(ref, { attempt });
    return attempt;
  });

/** Pushes an alert to each of its user's phones that has not had it. */
export const deliverAlert = async ({ db, clock, pushSender }, snapshot) => {
  const {
    delivery,
    attempt: lastAttempt,
    readAt,
    ...push
  } = readDocument(snapshot);
  const phones = pushSender ? await phonesFor(db, push) : [];
  const finish = () =>
    snapshot.ref.update({ delivery: "done", attempt: FieldValue.delete() });
  if (phones.length === 0) return finish();

  const attempt = await claim(db, snapshot.ref, clock.now());
  if (!attempt) return;

  const isWaiting = ({ id }) => !attempt.reached.includes(id);
  await pMap(phones.filter(isWaiting), ({ id, token, platform }) =>
    retry(() => pushSender.send({ token, platform }, push), QUICK_RETRIES).then(
      () => attempt.reached.push(id),
      (error) =>
        warn(
          `Attempt ${attempt.number} at alert ${push.id} failed: ${error.message}`,
        ),
    ),
  );
  return phones.some(isWaiting) && attempt.number < MAX_ATTEMPTS
    ? snapshot.ref.update({ attempt })
    : finish();
};

/** Picks up alerts whose trigger failed or never ran. */
export const retryDeliveries = async (context) => {
  const overdue = context.clock.now() - ATTEMPT_MS;
  await pMap(
    undeliveredAlerts(context.db).stream(),
    (alert) =>
      alert.get("createdAt").toMillis() <= overdue &&
      deliverAlert(context, alert),
    { concurrency: 20, stopOnError: false },
  );
};
