import { setTimeout as sleep } from "node:timers/promises";
import { callFunction } from "../../dev/emulators/call.js";
import { pointAtEmulators } from "../../dev/emulators/environment.js";
import { connect } from "../../functions/platform/context.js";
import { readDocument } from "../../functions/platform/documents.js";

const POLL_INTERVAL_MS = 50;

pointAtEmulators();

export const { db, auth } = connect();

export { callFunction };

/** Moves the dev clock, and waits for the work due by then. */
export const setClock = (now) => callFunction("devSetClock", { now });

export const readByPath = async (path) =>
  readDocument(await db.doc(path).get());

export const readWhere = async (collection, field, value) =>
  (await db.collection(collection).where(field, "==", value).get()).docs.map(
    readDocument,
  );

/** Polls `assertion` until it passes and returns its result. Rethrows its error after `timeoutMs`. */
export const waitUntil = async (assertion, timeoutMs = 30_000) => {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(POLL_INTERVAL_MS);
    }
  }
};
