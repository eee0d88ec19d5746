import { chunk } from "es-toolkit/array";
import { FieldValue, GrpcStatus } from "firebase-admin/firestore";
import pMap from "p-map";
import { openingState } from "../../../functions/auction/applyBid.js";
import {
  auctionRecord,
  mediaRecords,
  newLotRecords,
} from "../../../functions/catalogue/records.js";
import { readDocument } from "../../../functions/platform/documents.js";
import { SPEC_FIELDS, listingOf } from "../catalogue/columns.js";
import { compareLot, galleryOf } from "./compareLot.js";
import { hasEnded } from "./planImport.js";

const LOTS_PER_COMMIT = 100;
const COMMITS_AT_ONCE = 4;

/** Rewrites a gallery, keeping the size that is on record for a picture that stays. */
const replaceGallery = (db, transaction, { lot, media }, gallery) => {
  const records = mediaRecords(lot.id, gallery);
  for (const { path, data } of records) {
    const { width = null, height = null } =
      media.find(({ key }) => key === data.key) ?? {};
    transaction.set(db.doc(path), { ...data, width, height });
  }
  for (const { id } of media) {
    const old = db.doc(`media/${id}`);
    if (!records.some(({ path }) => path === old.path)) transaction.delete(old);
  }
};

/** Writes only the fields that changed, and those that follow from them. */
const correctLot = (db, transaction, stored, changes) => {
  const { lot, secret, media } = stored;
  const { reservePrice, photos, videos, ...listing } = Object.fromEntries(
    changes.map(({ field, to }) => [
      SPEC_FIELDS.includes(field) ? `specs.${field}` : field,
      to,
    ]),
  );
  const update = { ...listing, updatedAt: FieldValue.serverTimestamp() };

  const newReserve = reservePrice !== undefined && { reservePrice };
  if (newReserve) {
    const options = { merge: true };
    transaction.set(db.doc(`lotSecrets/${lot.id}`), newReserve, options);
  }
  if (newReserve || listing.startingPrice) {
    const terms = { ...lot, ...listing };
    Object.assign(update, openingState(terms, { ...secret, ...newReserve }));
  }
  if (photos || videos) {
    const old = galleryOf(media);
    const gallery = {
      photos: photos ?? old.photos,
      videos: videos ?? old.videos,
    };
    replaceGallery(db, transaction, stored, gallery);
    update.photoKey = gallery.photos[0] ?? null;
  }
  transaction.update(db.doc(`lots/${lot.id}`), update);
};

/** Compares each row again under its lot's lock, since a bid may have landed after the plan. */
const correctLots = async ({ db, transaction, dealerId }, entries) => {
  const snapshots = await transaction.getAll(
    ...entries.flatMap(({ stored: { lot } }) => [
      db.doc(`lots/${lot.id}`),
      db.doc(`lotSecrets/${lot.id}`),
    ]),
  );
  return chunk(snapshots.map(readDocument), 2).map(([lot, secret], index) => {
    const entry = entries[index];
    const stored = { ...entry.stored, lot, secret };
    const { changes, problems } = compareLot({ ...entry, stored }, dealerId);
    if (changes.length > 0 && problems.length === 0) {
      correctLot(db, transaction, stored, changes);
    }
    return problems;
  });
};

/** `create` fails if another import took the number meanwhile, where `set` would overwrite. */
const addLots = ({ db, transaction, auction, dealerId }, entries) => {
  for (const { values } of entries) {
    const records = newLotRecords(auction, listingOf(values, dealerId));
    for (const { path, data } of records)
      transaction.create(db.doc(path), data);
  }
  return [];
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
 * Carries out a plan, each lot whole or not at all. Every commit reads the auction, so new lots
 * take its state at that moment and none slips in after the close. Returns the problems of rows
 * that were left out because a bid overtook them.
 */
export const applyImport = async (db, plan, onProgress = () => {}) => {
  const { id } = plan.auction ?? (await addAuction(db, plan.endAt));

  const commit = async (write, entries) => {
    const problems = await db.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(db.doc(`auctions/${id}`));
      const auction = readDocument(snapshot);
      if (hasEnded(auction)) throw new Error("The auction has just closed.");
      return write(
        { db, transaction, auction, dealerId: plan.dealerId },
        entries,
      );
    });
    onProgress(entries.length);
    return problems;
  };
  const commitAll = (write, entries) =>
    pMap(chunk(entries, LOTS_PER_COMMIT), (part) => commit(write, part), {
      concurrency: COMMITS_AT_ONCE,
    });

  const problems = await commitAll(correctLots, plan.updated);
  await commitAll(addLots, plan.added).catch((error) => {
    throw error.code === GrpcStatus.ALREADY_EXISTS
      ? new Error("Another import has just added some of these lot numbers.")
      : error;
  });
  return problems.flat(2);
};
