import assert from "node:assert/strict";
import { FieldValue } from "firebase-admin/firestore";
import { devClock } from "../../dev/server/clock.js";
import { auditAuction } from "../../functions/audit/auditLots.js";
import { createSchedule } from "../../functions/schedule/index.js";
import { callFunction, db, readByPath, readWhere } from "./server.js";

export const resolveBid = (user, requestId, { port } = {}) =>
  callFunction("resolveBid", { requestId }, { user, port });

/** Runs the schedule's auction jobs once, in this process, at the dev clock's time. */
export const runScheduleJobs = async () => {
  for (const job of createSchedule({ db, clock: devClock }).jobs) await job();
};

/** Updates a lot as the back office does: a plain write that also sets `updatedAt`. */
export const updateLot = (lotId, fields) =>
  db
    .doc(`lots/${lotId}`)
    .update({ ...fields, updatedAt: FieldValue.serverTimestamp() });

export const withdrawLot = (lotId) => updateLot(lotId, { state: "withdrawn" });

export const addWatch = (user, lotId) =>
  db.doc(`watches/${user.id}_${lotId}`).set({
    userId: user.id,
    lotId,
    createdAt: FieldValue.serverTimestamp(),
  });

/** Asserts that the document at `path` has the `expected` field values. Ignores other fields. */
export const assertFields = async (path, expected) => {
  const document = await readByPath(path);
  assert.ok(document, `${path} does not exist`);
  assert.deepEqual(document, { ...document, ...expected });
};

export const readLotAlerts = async (lotId, type) => {
  const alerts = await readWhere("alerts", "lotId", lotId);
  return alerts.filter((alert) => alert.type === type);
};

/** Asserts that each of `users`, and nobody else, has exactly one alert of `type` for the lot. */
export const assertAlertRecipients = async (lotId, type, users) => {
  const alerts = await readLotAlerts(lotId, type);
  assert.deepEqual(
    alerts.map(({ userId }) => userId).sort(),
    users.map(({ id }) => id).sort(),
  );
};

/** Asserts that every lot of the auction matches a replay of its ledger. */
export const assertAuditPasses = async (auction) => {
  const { state } = await readByPath(`auctions/${auction.id}`);
  const audits = await auditAuction(db, { ids: [auction.id], state });
  assert.ok(audits.length > 0, `auction ${auction.id} has no lots`);
  assert.deepEqual(
    audits.filter(({ problems }) => problems.length > 0),
    [],
  );
};
