import { uniq } from "es-toolkit";
import { FieldValue, Timestamp } from "firebase-admin/firestore";
import { outcomeOf, reserveStatusOf } from "../auction/outcome.js";
import { auctionStateAt, isFinal, lotStateIn } from "../auction/windows.js";
import { readDocument } from "../platform/documents.js";
import { lotsOutOfStep, openLotsChanged } from "./queries.js";
import { mapQueryChunks, revise } from "./revise.js";
import { saleRecords } from "./sales.js";

/** A write's `updatedAt` can be a little older than its commit. */
const OVERLAP_MS = 2000;

/** All that the schedule reads of the documents that a lot refers to, by collection. */
const FIELD_MASKS = {
  lotSecrets: ["reservePrice"],
  users: ["firstName", "lastName", "phone"],
  dealers: ["name", "phone"],
};

/** Reads the documents with `ids` that are not yet in `cache`, a map of data by id. Returns `cache`. */
const readByIds = async (db, collection, ids, cache = new Map()) => {
  const refs = uniq(ids)
    .filter((id) => !cache.has(id))
    .map((id) => db.doc(`${collection}/${id}`));
  if (refs.length === 0) return cache;
  const snapshots = await db.getAll(...refs, {
    fieldMask: FIELD_MASKS[collection],
  });
  for (const snapshot of snapshots) cache.set(snapshot.id, snapshot.data());
  return cache;
};

/** Returns `lot` with the `state` and `reserveStatus` due at `now`, or null if it needs no update. */
const getUpdatedLot = (lot, secret, now) => {
  if (isFinal(lot)) return null;
  const auctionState = auctionStateAt(lot.endAt, now);
  // A lot without its secret takes no bids.
  const outcome = secret ? outcomeOf(lot, secret) : "unsold";
  const state = auctionState === "closed" ? outcome : lotStateIn(auctionState);
  const reserveStatus = reserveStatusOf(lot, secret ?? {});
  const isCurrent = state === lot.state && reserveStatus === lot.reserveStatus;
  return isCurrent ? null : { ...lot, state, reserveStatus };
};

/** Gives each open lot the state and reserve status due now, and a sold one its sale. */
const updateLots = ({ db, clock }, snapshots, dealerCache) =>
  revise(db, snapshots, async (lots) => {
    const lotIds = lots.map(({ id }) => id);
    const secrets = await readByIds(db, "lotSecrets", lotIds);
    const now = clock.now();
    const updatedLots = lots.map((lot) =>
      getUpdatedLot(lot, secrets.get(lot.id), now),
    );

    const soldLots = updatedLots.filter((lot) => lot?.state === "sold");
    const winnerIds = soldLots.map(({ highBidderId }) => highBidderId);
    const dealerIds = soldLots.map(({ dealerId }) => dealerId);
    const [winners, dealers] = await Promise.all([
      readByIds(db, "users", winnerIds),
      readByIds(db, "dealers", dealerIds, dealerCache),
    ]);
    const createRevision = (lot) => {
      const { state, reserveStatus } = lot;
      const updatedAt = FieldValue.serverTimestamp();
      const bidder = winners.get(lot.highBidderId);
      const dealer = dealers.get(lot.dealerId);
      return {
        changes: { state, reserveStatus, updatedAt },
        records:
          state === "sold" ? saleRecords(lot, { bidder, dealer, now }) : [],
      };
    };
    return updatedLots.map((lot) => lot && createRevision(lot));
  });

/** Opens the windows and settles the lots that are due by `now`. */
export const advanceLots = (context, now) => {
  const dealerCache = new Map();
  return mapQueryChunks(lotsOutOfStep(context.db, { now }), (snapshots) =>
    updateLots(context, snapshots, dealerCache),
  );
};

/** Keeps `reserveStatus` true on the lots that the back office has added or changed. */
export const followChangedLots = async (context) => {
  const checkpoint = context.db.doc("schedule/changedLots");
  const since = readDocument(await checkpoint.get())?.since ?? 0;
  const [readAt] = await mapQueryChunks(
    openLotsChanged(context.db, { since }),
    async (snapshots) => {
      await updateLots(context, snapshots);
      return snapshots[0].readTime.toMillis();
    },
  );
  if (!readAt) return;
  await checkpoint.set({ since: Timestamp.fromMillis(readAt - OVERLAP_MS) });
};
