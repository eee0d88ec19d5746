import { Timestamp } from "firebase-admin/firestore";

/** A snapshot as plain data with its `id` and times in milliseconds, or null if it is missing. */
export const readDocument = (snapshot) => {
  if (!snapshot.exists) return null;
  const data = snapshot.data();
  for (const field in data) {
    if (data[field] instanceof Timestamp) data[field] = data[field].toMillis();
  }
  data.id = snapshot.id;
  return data;
};
