import { FieldValue, Timestamp } from "firebase-admin/firestore";
import { addAlerts } from "../alerts/addAlerts.js";
import { alertRecord } from "../alerts/records.js";
import { lotTitle } from "../auction/lots.js";
import { readDocument } from "../platform/documents.js";
import { maxBidsOn, watchesOn, withdrawnLots } from "./queries.js";
import { mapQueryChunks, revise } from "./revise.js";

/** Every step can be repeated, and the lot is marked last, so a run that is cut off resumes. */
const voidBidsOn = async ({ db, clock }, lot) => {
  const now = clock.now();
  const tell = (snapshots, more = "") =>
    addAlerts(
      db,
      snapshots.map((snapshot) =>
        alertRecord({
          userId: snapshot.get("userId"),
          type: "withdrawn",
          cause: lot.id,
          now,
          title: `Lot ${lot.lotNumber} was withdrawn`,
          body: `${lotTitle(lot)} is no longer for sale.${more}`,
          lotId: lot.id,
        }),
      ),
    );
  const changes = {
    status: "void",
    closesAt: Timestamp.fromMillis(Math.min(lot.endAt, now)),
    updatedAt: Timestamp.fromMillis(now),
  };

  await mapQueryChunks(maxBidsOn(db, { lotId: lot.id }), async (snapshots) => {
    await revise(db, snapshots, (maxBids) =>
      maxBids.map(({ status }) => (status === "void" ? null : { changes })),
    );
    await tell(snapshots, " Your bid is void, and you owe nothing.");
  });
  await mapQueryChunks(watchesOn(db, { lotId: lot.id }), (part) => tell(part));
  await db.doc(`lots/${lot.id}`).update({
    bidsVoidedAt: Timestamp.fromMillis(now),
    updatedAt: FieldValue.serverTimestamp(),
  });
};

/**
 * Voids the bids on newly withdrawn lots, and tells each bidder and watcher once. This is a job
 * because a trigger cannot pick a field: it would run for every bid and every change of state.
 */
export const finishWithdrawals = (context, endingFrom) =>
  mapQueryChunks(
    withdrawnLots(context.db, { endingFrom }),
    async (snapshots) => {
      for (const lot of snapshots.map(readDocument)) {
        if (!lot.bidsVoidedAt) await voidBidsOn(context, lot);
      }
    },
  );
