import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { connectFirebase } from "../../src/services/firebase/connectFirebase.js";
import { PROJECT_ID } from "../settings.js";

export const connectToEmulators = (host, ports, persistence) => {
  const firebase = connectFirebase(
    { projectId: PROJECT_ID, apiKey: "dev" },
    persistence,
  );
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.db, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
};
