import { randomUUID } from "node:crypto";
import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { pointAtEmulators } from "../../dev/emulators/environment.js";

/**
 * Returns `{ db, clock }`: an empty emulator project in which no trigger fires, and a clock that
 * stays at `startTime` until `clock.advance(ms)`. The test alone decides when a handler runs.
 */
export const createIsolatedContext = (startTime) => {
  pointAtEmulators();
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  let currentTime = startTime;
  return {
    db: getFirestore(initializeApp({ projectId }, projectId)),
    clock: {
      now: () => currentTime,
      advance: (durationMs) => {
        currentTime += durationMs;
      },
    },
  };
};
