import { chunk } from "es-toolkit/array";
import pMap from "p-map";
import { readDocument } from "../../functions/platform/documents.js";

const IDS_PER_READ = 500;
const READS_AT_ONCE = 4;

/** A large query as plain data. Streaming frees each snapshot, which is many times its size. */
export const readAll = async (query) => {
  const documents = [];
  for await (const snapshot of query.stream()) {
    documents.push(readDocument(snapshot));
  }
  return documents;
};

/** Some `fields` of many documents, as a Map by id. One that is missing gives null. */
export const readByIds = async (collection, ids, fields) => {
  const documents = new Map();
  await pMap(
    chunk([...new Set(ids)], IDS_PER_READ),
    async (part) => {
      const snapshots = await collection.firestore.getAll(
        ...part.map((id) => collection.doc(id)),
        { fieldMask: fields },
      );
      for (const one of snapshots) documents.set(one.id, readDocument(one));
    },
    { concurrency: READS_AT_ONCE },
  );
  return documents;
};
