import { uniq, uniqBy } from "es-toolkit";
import { readDocument } from "../platform/documents.js";
import { decideBids } from "./decideBids.js";
import { ledgerPath, ledgerRecord } from "./ledger.js";

/** With the SDK's back-off, enough attempts to go on until the bid deadline. */
const MAX_ATTEMPTS = 9;

/**
 * Resolves bids on one lot in a transaction that locks it: one read, then one commit.
 * Returns each bid's ledger entry, which for a repeated request is the first one's.
 */
export const commitBids = ({ db, clock }, lotId, bids) => {
  const requests = uniqBy(bids, ledgerPath);
  const userIds = uniq(bids.map(({ userId }) => userId));
  const paths = [
    `lots/${lotId}`,
    `lotSecrets/${lotId}`,
    ...userIds.map((userId) => `users/${userId}`),
    ...requests.map(ledgerPath),
  ];

  const resolve = async (transaction) => {
    const [lot, secret, ...rest] = (
      await transaction.getAll(...paths.map((path) => db.doc(path)))
    ).map(readDocument);
    const users = new Map(userIds.map((id, index) => [id, rest[index]]));
    const stored = rest.slice(userIds.length);

    const { entries, records } = decideBids(
      { lot, secret, users, now: clock.now() },
      requests.filter((_, index) => !stored[index]),
    );
    for (const { path, data } of entries.map(ledgerRecord)) {
      transaction.create(db.doc(path), data);
    }
    for (const { path, data } of records) {
      transaction.set(db.doc(path), data, { merge: true });
    }

    const answered = [...stored.filter(Boolean), ...entries];
    const ledger = new Map(answered.map((entry) => [ledgerPath(entry), entry]));
    return bids.map((bid) => ledger.get(ledgerPath(bid)));
  };
  return db.runTransaction(resolve, { maxAttempts: MAX_ATTEMPTS });
};
