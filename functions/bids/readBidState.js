import { uniq } from "es-toolkit";
import * as logger from "firebase-functions/logger";
import * as z from "zod";
import { CURRENCY_SIGNS } from "../auction/money.js";
import { ledgerOfLots } from "../audit/queries.js";
import { replayLedger } from "../audit/replay.js";
import { idSchema } from "../platform/callable.js";
import { readDocument } from "../platform/documents.js";
import { ledgerPath } from "./ledger.js";

/** The lot fields that bidding and settling depend on. The back office writes them unchecked. */
const lotSchema = z.object({
  auctionId: idSchema("auctionId"),
  dealerId: idSchema("dealerId"),
  currency: z.enum(Object.keys(CURRENCY_SIGNS)),
  startingPrice: z.int().nonnegative(),
  currentPrice: z.int().nonnegative(),
  bidCount: z.int().nonnegative(),
  endAt: z.number(),
});

/** Returns `lot`, or null if it is missing or malformed. Logs the invalid fields. */
const validateLot = (lot) => {
  if (!lot) return null;
  const { error } = lotSchema.safeParse(lot);
  if (!error) return lot;
  logger.error(`lots/${lot.id} is malformed: ${z.prettifyError(error)}`);
  return null;
};

/** Rebuilds a secret's maximums from the lot's ledger. */
const restoreSecret = async (db, transaction, lot, secret) => {
  logger.warn(
    `lotSecrets/${lot.id} has no bidders field; replaying the ledger`,
  );
  const ledger = await transaction.get(ledgerOfLots(db, { lotIds: [lot.id] }));
  const entries = ledger.docs.map(readDocument);
  return replayLedger({ lot, secret, entries }).secret;
};

/**
 * Reads and locks everything that `bids` on one lot depend on, in one round trip. Returns the
 * `lot`, its `secret`, the `users` by id, and the requests' `storedEntries` in the ledger.
 */
export const readBidState = async (db, transaction, lotId, bids) => {
  const userIds = uniq(bids.map(({ userId }) => userId));
  const paths = [
    `lots/${lotId}`,
    `lotSecrets/${lotId}`,
    ...userIds.map((userId) => `users/${userId}`),
    ...bids.map(ledgerPath),
  ];
  const snapshots = await transaction.getAll(
    ...paths.map((path) => db.doc(path)),
  );
  const [storedLot, secret, ...documents] = snapshots.map(readDocument);
  const lot = validateLot(storedLot);

  // A back office that sets `reservePrice` without merging erases the maximums.
  const isSecretErased = lot?.bidCount > 0 && secret && !secret.bidders;
  return {
    lot,
    secret: isSecretErased
      ? await restoreSecret(db, transaction, lot, secret)
      : secret,
    users: new Map(userIds.map((userId, index) => [userId, documents[index]])),
    storedEntries: documents.slice(userIds.length).filter(Boolean),
  };
};
