import { chunk, groupBy } from "es-toolkit";
import pMap from "p-map";
import { readDocument } from "../platform/documents.js";
import { checkLot } from "./checkLot.js";
import {
  eventsOfLots,
  ledgerOfLots,
  lotsToAudit,
  maxBidsOfLots,
} from "./queries.js";

/** The most values that Firestore's `in` takes. */
const LOTS_AT_A_TIME = 30;

/**
 * All that is stored of up to 30 lots, each as `{ lot, secret, sale, entries, events, maxBids }`.
 * It is read at one instant and takes no lock, so bidding can go on meanwhile.
 */
export const readLotFiles = (db, lotIds) =>
  db.runTransaction(
    async (transaction) => {
      const byId = async (collection) => {
        const refs = lotIds.map((id) => db.doc(`${collection}/${id}`));
        return (await transaction.getAll(...refs)).map(readDocument);
      };
      const byLot = async (query) => {
        const { docs } = await transaction.get(query(db, { lotIds }));
        const groups = groupBy(docs.map(readDocument), ({ lotId }) =>
          lotIds.indexOf(lotId),
        );
        return lotIds.map((_, index) => groups[index] ?? []);
      };
      const columns = await Promise.all([
        ...["lots", "lotSecrets", "sales"].map(byId),
        ...[ledgerOfLots, eventsOfLots, maxBidsOfLots].map(byLot),
      ]);
      return lotIds.map((_, index) => {
        const [lot, secret, sale, entries, events, maxBids] = columns.map(
          (column) => column[index],
        );
        return { lot, secret, sale, entries, events, maxBids };
      });
    },
    { readOnly: true },
  );

/** One lot's audit: `{ lotNumber, requests, problems }`. */
export const auditLot = (auction, file) => ({
  lotNumber: file.lot.lotNumber,
  requests: file.entries.length,
  problems: checkLot(file, { auctionClosed: auction.state === "closed" }),
});

/** Audits every lot of an auction, `{ ids, state }`, a few at a time. */
export const auditAuction = async (db, auction) => {
  const { docs } = await lotsToAudit(db, { auctionIds: auction.ids }).get();
  const audits = await pMap(
    chunk(
      docs.map(({ id }) => id),
      LOTS_AT_A_TIME,
    ),
    async (lotIds) =>
      (await readLotFiles(db, lotIds)).map((file) => auditLot(auction, file)),
    { concurrency: 8 },
  );
  return audits.flat();
};
