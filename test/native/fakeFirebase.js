import path from "node:path";
import { DOCUMENTS, RESPONSES, USER_ID } from "./fixtures.js";

// A read-only fake of the Firebase SDK for rendering tests. A query returns its whole collection.

const createDocumentSnapshot = (documentPath) => ({
  id: path.posix.basename(documentPath),
  metadata: { fromCache: false },
  exists: () => documentPath in DOCUMENTS,
  data: () => DOCUMENTS[documentPath],
});

const createSnapshot = ({ documentPath, collectionPath }) => {
  if (documentPath) return createDocumentSnapshot(documentPath);
  const documentPaths = Object.keys(DOCUMENTS).filter(
    (key) => path.posix.dirname(key) === collectionPath,
  );
  return {
    metadata: { fromCache: false },
    docs: documentPaths.map(createDocumentSnapshot),
  };
};

export const firestoreModule = {
  Timestamp: class {
    static fromMillis = jest.fn();
  },
  getFirestore: jest.fn(),
  doc: (db, ...segments) => ({ documentPath: segments.join("/") }),
  collection: (db, collectionPath) => ({ collectionPath }),
  query: (source) => source,

  where: jest.fn(),
  orderBy: jest.fn(),
  limit: jest.fn(),
  getDocFromServer: async (source) => createSnapshot(source),
  getDocsFromServer: async (source) => createSnapshot(source),
  onSnapshot: (source, options, onNext) => {
    onNext(createSnapshot(source));
    return jest.fn();
  },
};

const currentUser = {
  uid: USER_ID,
  getIdTokenResult: async () => ({ claims: { role: "bidder" } }),
};

export const authModule = {
  getReactNativePersistence: (storage) => ({ storage }),
  initializeAuth: jest.fn(() => ({ currentUser, authStateReady: jest.fn() })),
  onAuthStateChanged: (auth, onChange) => {
    onChange(currentUser);
    return jest.fn();
  },
};

export const functionsModule = {
  getFunctions: jest.fn(),
  httpsCallable: jest.fn((functions, name) => async () => ({
    data: { ...RESPONSES[name], serverTime: Date.now() },
  })),
};
