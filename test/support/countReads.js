import { DocumentReference, Query } from "firebase-admin/firestore";

/** How many reads Firestore would bill for what `work` reads in this process. */
export const countReads = async (work) => {
  const { get, stream } = Query.prototype;
  const { get: getDocument } = DocumentReference.prototype;
  let reads = 0;

  Query.prototype.get = async function () {
    const snapshot = await get.call(this);
    reads += Math.max(1, snapshot.size);
    return snapshot;
  };
  Query.prototype.stream = function () {
    return stream.call(this).map((snapshot) => {
      reads++;
      return snapshot;
    });
  };
  DocumentReference.prototype.get = function () {
    reads++;
    return getDocument.call(this);
  };

  try {
    await work();
    return reads;
  } finally {
    Object.assign(Query.prototype, { get, stream });
    DocumentReference.prototype.get = getDocument;
  }
};
