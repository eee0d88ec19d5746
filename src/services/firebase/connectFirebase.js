import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";

/** Initializes Auth, Firestore and Functions on one Firebase app, so they share the signed-in user. */
export const connectFirebase = (config, persistence) => {
  const app = initializeApp(config);
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions: getFunctions(app),
  };
};
