import { withTimeout } from "es-toolkit/promise";
import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";

const PROJECT_SETTINGS = [
  "GCLOUD_PROJECT",
  "GOOGLE_CLOUD_PROJECT",
  "GOOGLE_APPLICATION_CREDENTIALS",
  "FIREBASE_CONFIG",
];
const CONNECTION_TIMEOUT_MS = 10_000;
const ADVICE = 'See "Settings" in docs/operator.md.';

/** `{ db }` of the project that the environment names, once Firestore has answered. */
export const openProject = async () => {
  if (!PROJECT_SETTINGS.some((name) => process.env[name])) {
    throw new Error(`Set GCLOUD_PROJECT to the project's id. ${ADVICE}`);
  }
  try {
    const db = getFirestore(initializeApp());
    await withTimeout(
      () => db.doc("auctions/any").get(),
      CONNECTION_TIMEOUT_MS,
    );
    return { db };
  } catch (error) {
    throw new Error(`Cannot reach Firestore (${error.message}). ${ADVICE}`);
  }
};

/** `{ db, auth }`. Auth is slow to load, so only the commands about accounts ask for it. */
export const openAccounts = async () => {
  const { db } = await openProject();
  const { getAuth } = await import("firebase-admin/auth");
  return { db, auth: getAuth() };
};
