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

/** The documents that `field` of these lots names, by id. */
const readNamed = async (db, collection, lots, field) => {
  const refs = uniq(lots.map((lot) => lot[field])).map((id) =>
    db.doc(`${collection}/${id}`),
  );
  const snapshots = refs.length > 0 ? await db.getAll(...refs) : [];
  return new Map(snapshots.map((snapshot) => [snapshot.id, snapshot.data()]));
};

/** An open lot as it should stand at `now`. One without its secret can have taken no bid. */
const lotAt = (lot, secret, now) => {
  const auctionState = auctionStateAt(lot.endAt, now);
  const outcome = secret ? outcomeOf(lot, secret) : "unsold";
  return {
    ...lot,
    state: auctionState === "closed" ? outcome : lotStateIn(auctionState),
    reserveStatus: reserveStatusOf(lot, secret ?? {}),
  };
};

/** Gives each open lot the state and reserve status due now, and a sold one its sale. */
const catchUp = ({ db, clock }, snapshots) =>
  revise(db, snapshots, async (lots) => {
    const open = lots.filter((lot) => !isFinal(lot));
    const secrets = await readNamed(db, "lotSecrets", open, "id");
    const now = clock.now();
    const changed = lots.map((lot) => {
      const due = isFinal(lot) ? lot : lotAt(lot, secrets.get(lot.id), now);
      const same =
        due.state === lot.state && due.reserveStatus === lot.reserveStatus;
      return same ? null : due;
    });

    const sold = changed.filter((lot) => lot?.state === "sold");
    const [bidders, dealers] = await Promise.all([
      readNamed(db, "users", sold, "highBidderId"),
      readNamed(db, "dealers", sold, "dealerId"),
    ]);
    const revisionOf = (lot) => {
      const { state, reserveStatus } = lot;
      const updatedAt = FieldValue.serverTimestamp();
      const bidder = bidders.get(lot.highBidderId);
      const dealer = dealers.get(lot.dealerId);
      return {
        changes: { state, reserveStatus, updatedAt },
        records:
          state === "sold" ? saleRecords(lot, { bidder, dealer, now }) : [],
      };
    };
    return changed.map((lot) => lot && revisionOf(lot));
  });

/** Opens the windows and settles the lots that are due by `now`. */
export const advanceLots = (context, now) =>
  mapQueryChunks(lotsOutOfStep(context.db, { now }), (snapshots) =>
    catchUp(context, snapshots),
  );

/** Keeps `reserveStatus` true on the lots that the back office has added or changed. */
export const followChangedLots = async (context) => {
  const progress = context.db.doc("schedule/changedLots");
  const since = readDocument(await progress.get())?.since ?? 0;
  const [readAt] = await mapQueryChunks(
    openLotsChanged(context.db, { since }),
    async (snapshots) => {
      await catchUp(context, snapshots);
      return snapshots[0].readTime.toMillis();
    },
  );
  if (!readAt) return;
  await progress.set({ since: Timestamp.fromMillis(readAt - OVERLAP_MS) });
};
