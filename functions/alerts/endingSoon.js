import { groupBy } from "es-toolkit";
import { lotTitle } from "../auction/lots.js";
import { HOUR_MS, isFinal } from "../auction/windows.js";
import { readDocument } from "../platform/documents.js";
import { addAlerts } from "./addAlerts.js";
import {
  auctionsEndingBetween,
  buildAuctionLotsQuery,
  buildAuctionMaxBidsQuery,
  watchesOfLotsBetween,
} from "./queries.js";
import { alertRecord } from "./records.js";

const readOpenLotsById = async (db, auctionIds) => {
  const { docs } = await buildAuctionLotsQuery(db, { auctionIds })
    .select("state", "lotNumber", "year", "manufacturer", "model", "category")
    .get();
  const openLots = docs.map(readDocument).filter((lot) => !isFinal(lot));
  return new Map(openLots.map((lot) => [lot.id, lot]));
};

/** Maps each user who bid on or watches an open lot of `auctionIds` to `{ lots, hasBid }`. */
const readRecipients = async (db, auctionIds) => {
  const lotsById = await readOpenLotsById(db, auctionIds);
  const recipients = new Map();
  if (lotsById.size === 0) return recipients;

  const addRecipients = async (query, { hasBid }) => {
    for await (const snapshot of query.select("userId", "lotId").stream()) {
      const { userId, lotId } = snapshot.data();
      if (!lotsById.has(lotId)) continue;
      if (!recipients.has(userId)) recipients.set(userId, { lots: new Set() });
      recipients.get(userId).lots.add(lotsById.get(lotId));
      recipients.get(userId).hasBid ||= hasBid;
    }
  };
  // An imported lot's id has its auction's id as a prefix, so this range holds few other watches.
  const lotIds = [...lotsById.keys()].sort();
  const lotIdRange = { first: lotIds[0], last: lotIds.at(-1) };
  await Promise.all([
    addRecipients(buildAuctionMaxBidsQuery(db, { auctionIds }), {
      hasBid: true,
    }),
    addRecipients(watchesOfLotsBetween(db, lotIdRange), { hasBid: false }),
  ]);
  return recipients;
};

export const buildDigest = ({ lots, hasBid }) => {
  const [lot] = lots;
  return lots.size === 1
    ? {
        title: `Lot ${lot.lotNumber} ends within the hour`,
        body: lotTitle(lot),
        lotId: lot.id,
      }
    : {
        title: `${lots.size} of your lots end within the hour`,
        body: `${lotTitle(lot)} and ${lots.size - 1} more`,
        list: hasBid ? "bids" : "watches",
      };
};

/** Stores one digest per recipient for `auctions`, which share an `endAt`. Idempotent. */
const storeDigests = async (db, auctions, now) => {
  const auctionIds = auctions.map(({ id }) => id);
  const recipients = await readRecipients(db, auctionIds);
  await addAlerts(
    db,
    Array.from(recipients, ([userId, recipient]) =>
      alertRecord({
        userId,
        type: "endingSoon",
        cause: auctions[0].endAt,
        now,
        ...buildDigest(recipient),
      }),
    ),
  );
  for (const auctionId of auctionIds)
    await db.doc(`auctions/${auctionId}`).update({ endingSoonSent: true });
};

/** Alerts the bidders and watchers of the auctions that end within an hour. */
export const sendEndingSoon = async ({ db, clock }) => {
  const now = clock.now();
  const { docs } = await auctionsEndingBetween(db, {
    from: now,
    to: now + HOUR_MS,
  }).get();
  const auctionsByEnd = groupBy(
    docs.map(readDocument).filter(({ endingSoonSent }) => !endingSoonSent),
    ({ endAt }) => endAt,
  );
  for (const auctions of Object.values(auctionsByEnd))
    await storeDigests(db, auctions, now);
};
