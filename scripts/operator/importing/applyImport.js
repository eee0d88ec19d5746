import { chunk } from "es-toolkit/array";
import { GrpcStatus } from "firebase-admin/firestore";
import {
  auctionRecord,
  newLotRecords,
} from "../../../functions/catalogue/records.js";
import { commitInBatches } from "../../../functions/platform/batches.js";
import { readDocument } from "../../../functions/platform/documents.js";
import { listingOf } from "../catalogue/columns.js";
import { compareLot } from "./compareLot.js";
import { correctLot } from "./correctLot.js";
import { hasEnded } from "./planImport.js";

// Preconditions guard these writes, not transactions: a lock held over an operator's slow
// connection, or left behind by Ctrl-C, would keep bids waiting.

/** Compares each row again, since a bid may have landed after the plan. Returns the problems. */
const correctLots = async (target, entries) => {
  const { db, dealerId } = target;
  const snapshots = await db.getAll(
    ...entries.flatMap(({ stored: { lot } }) => [
      db.doc(`lots/${lot.id}`),
      db.doc(`lotSecrets/${lot.id}`),
    ]),
  );
  const batch = db.batch();
  const refusals = chunk(snapshots, 2).flatMap(([lot, secret], index) => {
    const entry = entries[index];
    const stored = {
      lot: readDocument(lot),
      secret: secret.data(),
      media: entry.stored.media,
      updateTime: lot.updateTime,
    };
    const { changes, problems } = compareLot({ ...entry, stored }, dealerId);
    if (changes.length > 0 && problems.length === 0) {
      correctLot(db, batch, stored, changes);
    }
    return problems;
  });
  try {
    await batch.commit();
    return refusals;
  } catch (error) {
    if (error.code !== GrpcStatus.FAILED_PRECONDITION) throw error;
    return correctLots(target, entries);
  }
};

/** `create` fails if another import took the number meanwhile, where `set` would overwrite. */
const addLots = async ({ db, auction, dealerId }, entries) => {
  const batch = db.batch();
  for (const { values } of entries) {
    const records = newLotRecords(auction, listingOf(values, dealerId));
    for (const { path, data } of records) batch.create(db.doc(path), data);
  }
  await batch.commit().catch((error) => {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
    throw new Error("Another import has just added some of these lot numbers.");
  });
};

const addAuction = async (db, endAt) => {
  const { path, data } = auctionRecord(endAt);
  const auction = db.doc(path);
  await auction.create(data).catch((error) => {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
  });
  return auction;
};

/**
 * Carries out a plan, each lot whole or not at all. The auction is read before every commit,
 * so new lots take its state at that moment and the close stops the import. Returns the
 * problems of rows that were left out because a bid overtook them.
 */
export const applyImport = async (db, plan, onProgress = () => {}) => {
  const { id } = plan.auction ?? (await addAuction(db, plan.endAt));

  const writeAll = (write, entries) =>
    commitInBatches(entries, async (part) => {
      const auction = readDocument(await db.doc(`auctions/${id}`).get());
      if (hasEnded(auction)) throw new Error("The auction has just closed.");
      const result = await write(
        { db, auction, dealerId: plan.dealerId },
        part,
      );
      onProgress(part.length);
      return result;
    });

  const problems = await writeAll(correctLots, plan.updated);
  await writeAll(addLots, plan.added);
  return problems.flat();
};
