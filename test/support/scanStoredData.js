import { auth, db } from "./server.js";

const SUBCOLLECTION_IDS = ["messages"];

/** Yields `{ path, data }` for every Firestore document and every Auth user. */
async function* streamStoredRecords() {
  const rootCollections = await db.listCollections();
  const collectionIds = rootCollections.map(({ id }) => id);
  for (const collectionId of [...collectionIds, ...SUBCOLLECTION_IDS]) {
    for await (const snapshot of db.collectionGroup(collectionId).stream())
      yield { path: snapshot.ref.path, data: snapshot.data() };
  }

  let pageToken;
  do {
    const page = await auth.listUsers(1000, pageToken);
    yield* page.users.map((user) => ({ path: `auth/${user.uid}`, data: user }));
    pageToken = page.pageToken;
  } while (pageToken);
}

/** Returns the sorted paths of the documents and Auth users that contain any of `texts`. */
export const findPathsContaining = async (texts) => {
  const paths = [];
  for await (const record of streamStoredRecords()) {
    const json = JSON.stringify(record).toLowerCase();
    if (texts.some((text) => json.includes(text.toLowerCase())))
      paths.push(record.path);
  }
  return paths.sort();
};
