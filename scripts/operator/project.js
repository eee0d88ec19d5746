import { withTimeout } from "es-toolkit/promise";
import { connect } from "../../functions/platform/context.js";

const PROJECT_SETTINGS = [
  "GCLOUD_PROJECT",
  "GOOGLE_CLOUD_PROJECT",
  "GOOGLE_APPLICATION_CREDENTIALS",
  "FIREBASE_CONFIG",
];
const PATIENCE_MS = 10_000;
const ADVICE = 'See "Settings" in docs/operator.md.';

/** `{ db, auth }` of the project that the environment names, once Firestore has answered. */
export const openProject = async () => {
  if (!PROJECT_SETTINGS.some((name) => process.env[name])) {
    throw new Error(`Set GCLOUD_PROJECT to the project's id. ${ADVICE}`);
  }
  try {
    const project = connect();
    await withTimeout(() => project.db.doc("auctions/any").get(), PATIENCE_MS);
    return project;
  } catch (error) {
    throw new Error(`Cannot reach Firestore (${error.message}). ${ADVICE}`);
  }
};
