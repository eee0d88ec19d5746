import { differenceBy, retry, uniqBy } from "es-toolkit";
import { GrpcStatus } from "firebase-admin/firestore";
import { BID_DEADLINE_MS } from "../auction/windows.js";
import { decideBids } from "./decideBids.js";
import { ledgerPath, ledgerRecord } from "./ledger.js";
import { readBidState } from "./readBidState.js";

/**
 * The SDK's retries keep the transaction's lock priority, but their back-off grows without a
 * usable cap. Starting over after three attempts keeps each delay at about two seconds or less.
 */
const MAX_ATTEMPTS = 3;

/** Decides `bids` and stages their writes in `transaction`. Returns each bid's ledger entry. */
export const stageBids = async ({ db, clock }, transaction, lotId, bids) => {
  const uniqueBids = uniqBy(bids, ledgerPath);
  const { storedEntries, ...state } = await readBidState(
    db,
    transaction,
    lotId,
    uniqueBids,
  );
  const { entries, records } = decideBids(
    { ...state, now: clock.now() },
    differenceBy(uniqueBids, storedEntries, ledgerPath),
  );
  for (const { path, data } of entries.map(ledgerRecord)) {
    transaction.create(db.doc(path), data);
  }
  for (const { path, data } of records) {
    transaction.set(db.doc(path), data, { merge: true });
  }

  const entriesByPath = new Map(
    [...storedEntries, ...entries].map((entry) => [ledgerPath(entry), entry]),
  );
  return bids.map((bid) => entriesByPath.get(ledgerPath(bid)));
};

/**
 * Resolves bids on one lot in a transaction that locks it. Each attempt calls `getBids()`, so a
 * retry also carries the bids that arrived during its back-off. Lock contention is retried
 * until the newest bid's deadline. Returns each bid's ledger entry; a repeated request gets the
 * entry of the original.
 */
export const commitBids = (context, lotId, getBids) => {
  const { db, clock } = context;
  const runTransaction = () =>
    db.runTransaction(
      (transaction) => stageBids(context, transaction, lotId, getBids()),
      { maxAttempts: MAX_ATTEMPTS },
    );
  const shouldRetry = (error) =>
    error.code === GrpcStatus.ABORTED &&
    clock.now() < getBids().at(-1).arrivedAt + BID_DEADLINE_MS;
  return retry(runTransaction, { shouldRetry });
};
