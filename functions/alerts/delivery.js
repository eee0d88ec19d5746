import { omit, retry, withTimeout } from "es-toolkit";
import { FieldValue, GrpcStatus } from "firebase-admin/firestore";
import { warn } from "firebase-functions/logger";
import pMap from "p-map";
import { pushTokensOf } from "../accounts/queries.js";
import { readDocument } from "../platform/documents.js";
import { undeliveredAlerts } from "./queries.js";

/** An attempt leases its alert for longer than its sends and their retries can take. */
export const LEASE_MS = 45_000;
export const MAX_ATTEMPTS = 10;
const SEND_TIMEOUT_MS = 5_000;
const SEND_RETRY_OPTIONS = { retries: 2, delay: 500 };

/** Bounds the retry job, so that a push outage cannot delay the next scheduled run. */
const RETRY_JOB_BUDGET_MS = 20_000;

/** The `code` of the error that `pushSender.send` throws for a permanently invalid token. */
const INVALID_TOKEN_CODE = "invalid-token";

/** Returns the user's push token snapshots, or none if the user is deleted or disabled `type`. */
const readTargetTokens = async (db, { userId, type }) => {
  const tokens = await pushTokensOf(db, { userId }).get();
  if (tokens.empty) return [];
  const user = readDocument(await db.doc(`users/${userId}`).get());
  const isDisabled = user?.deletedAt || user?.alertPrefs?.[type] === false;
  return isDisabled ? [] : tokens.docs;
};

/** Leases the alert and returns the new attempt, or null if it is finished or already leased. */
const leaseAlert = (db, alertRef, now) =>
  db.runTransaction(async (transaction) => {
    const alert = readDocument(await transaction.get(alertRef));
    if (alert?.delivery !== "pending") return null;
    if (alert.attempt && now < alert.attempt.leaseExpiresAt) return null;
    const attempt = {
      number: (alert.attempt?.number ?? 0) + 1,
      completedTokenIds: alert.attempt?.completedTokenIds ?? [],
      leaseExpiresAt: now + LEASE_MS,
    };
    transaction.update(alertRef, { attempt });
    return attempt;
  });

/** Ignores a missing alert, because an account deletion can remove it during a delivery. */
const updateAlert = (alertRef, fields) =>
  alertRef.update(fields).catch((error) => {
    if (error.code !== GrpcStatus.NOT_FOUND) throw error;
  });

const finishDelivery = (alertRef, delivery) =>
  updateAlert(alertRef, { delivery, attempt: FieldValue.delete() });

/** Sends `push` to one token. Deletes the token if `pushSender` reports it permanently invalid. */
const sendPush = async (pushSender, tokenSnapshot, push) => {
  const { token, platform } = tokenSnapshot.data();
  try {
    await withTimeout(
      () => pushSender.send({ token, platform }, push),
      SEND_TIMEOUT_MS,
    );
  } catch (error) {
    if (error.code !== INVALID_TOKEN_CODE) throw error;
    await tokenSnapshot.ref.delete();
  }
};

/** Pushes the alert in `snapshot` to each of its user's tokens that has not received it. */
export const deliverAlert = async ({ db, clock, pushSender }, snapshot) => {
  const alertRef = snapshot.ref;
  const push = omit(readDocument(snapshot), ["delivery", "attempt", "readAt"]);
  const tokens = pushSender ? await readTargetTokens(db, push) : [];
  if (tokens.length === 0) return finishDelivery(alertRef, "done");

  const attempt = await leaseAlert(db, alertRef, clock.now());
  if (!attempt) return;

  const isPending = ({ id }) => !attempt.completedTokenIds.includes(id);
  await pMap(tokens.filter(isPending), async (token) => {
    try {
      await retry(() => sendPush(pushSender, token, push), SEND_RETRY_OPTIONS);
      attempt.completedTokenIds.push(token.id);
    } catch (error) {
      warn(
        `Delivery attempt ${attempt.number} of alert ${push.id} failed: ${error.message}`,
      );
    }
  });

  if (!tokens.some(isPending)) return finishDelivery(alertRef, "done");
  if (attempt.number >= MAX_ATTEMPTS) return finishDelivery(alertRef, "failed");
  return updateAlert(alertRef, { attempt });
};

/** Delivers the alerts that are still pending `LEASE_MS` after their creation. */
export const retryDeliveries = async (context) => {
  const { db, clock } = context;
  const startTime = clock.now();
  const { docs } = await undeliveredAlerts(db).get();
  const overdueAlerts = docs.filter(
    (alert) => alert.get("createdAt").toMillis() + LEASE_MS <= startTime,
  );
  await pMap(
    overdueAlerts,
    async (alert) => {
      if (clock.now() < startTime + RETRY_JOB_BUDGET_MS)
        await deliverAlert(context, alert);
    },
    { concurrency: 50, stopOnError: false },
  );
};
