import { fetchDocuments } from "../firebase/documents.js";
import { buildMediaQuery } from "../firebase/queries.js";

/**
 * Provides photos and videos. An entry point injects one.
 *
 * @typedef {object} MediaStore
 * @property {(key: string) => string} getUrl Returns the URL of the file stored under `key`.
 * @property {(lotId: string) => Promise<object[]>} list Returns a lot's media records, in order.
 */

/** Fetches a lot's `media` documents, for an implementation of `MediaStore.list`. */
export const fetchMediaRecords = (db, lotId) =>
  fetchDocuments(buildMediaQuery(db, { lotId }));

/** URL-encodes each path segment of `key`, for an implementation of `MediaStore.getUrl`. */
export const encodeMediaKey = (key) =>
  key.split("/").map(encodeURIComponent).join("/");
