import { getApps, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

/** Firestore and Auth, reached through the Admin SDK's usual settings. */
export const connect = () => {
  const app =
    getApps().find(({ name }) => name === "[DEFAULT]") ?? initializeApp();
  return { db: getFirestore(app), auth: getAuth(app) };
};
