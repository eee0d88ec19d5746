import { setTimeout as sleep } from "node:timers/promises";
import { call } from "../../dev/emulators/call.js";
import { pointAtEmulators } from "../../dev/emulators/environment.js";
import { connect } from "../../functions/platform/context.js";
import { readDocument } from "../../functions/platform/documents.js";

pointAtEmulators();

export const { db, auth } = connect();

export { call };

/** Moves the dev clock, and waits for the work due by then. */
export const setClock = (now) => call("devSetClock", { now });

export const read = async (path) => readDocument(await db.doc(path).get());

export const readWhere = async (collection, field, value) =>
  (await db.collection(collection).where(field, "==", value).get()).docs.map(
    readDocument,
  );

/** Retries `check` until it stops throwing, and gives its result. */
export const eventually = async (check, timeout = 30_000) => {
  const deadline = Date.now() + timeout;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
};
