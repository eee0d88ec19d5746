import { lotTitle } from "../auction/lots.js";
import { HOUR_MS, isFinal } from "../auction/windows.js";
import { readDocument } from "../platform/documents.js";
import { addAlerts } from "./addAlerts.js";
import {
  auctionsEndingBetween,
  lotsOfAuction,
  maxBidsOfAuction,
  watchesOfLotsBetween,
} from "./queries.js";
import { alertRecord } from "./records.js";

const readOpenLots = async (db, auctionId) => {
  const { docs } = await lotsOfAuction(db, { auctionId })
    .select("state", "lotNumber", "year", "manufacturer", "model", "category")
    .get();
  const open = docs.map(readDocument).filter((lot) => !isFinal(lot));
  return new Map(open.map((lot) => [lot.id, lot]));
};

/** For each user who bid on or watches an open lot of the auction: `{ lots, hasBid }`. */
const readFollowers = async (db, auctionId) => {
  const lots = await readOpenLots(db, auctionId);
  const followers = new Map();
  if (lots.size === 0) return followers;

  const follow = async (query, hasBid) => {
    for await (const record of query.select("userId", "lotId").stream()) {
      const { userId, lotId } = record.data();
      if (!lots.has(lotId)) continue;
      if (!followers.has(userId)) followers.set(userId, { lots: new Set() });
      followers.get(userId).lots.add(lots.get(lotId));
      followers.get(userId).hasBid ||= hasBid;
    }
  };
  // Imported lots' ids start with their auction's, so this range holds few other watches.
  const ids = [...lots.keys()].sort();
  await Promise.all([
    follow(maxBidsOfAuction(db, { auctionId }), true),
    follow(
      watchesOfLotsBetween(db, { first: ids[0], last: ids.at(-1) }),
      false,
    ),
  ]);
  return followers;
};

const digestOf = ({ lots, hasBid }) => {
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

/** All lots end together, so an auction's last hour gives each follower one digest. */
export const sendEndingSoon = async ({ db, clock }) => {
  const now = clock.now();
  const auctions = await auctionsEndingBetween(db, {
    from: now,
    to: now + HOUR_MS,
  }).get();
  for (const auction of auctions.docs) {
    if (auction.get("endingSoonSent")) continue;
    const followers = await readFollowers(db, auction.id);
    await addAlerts(
      db,
      Array.from(followers, ([userId, follower]) =>
        alertRecord({
          userId,
          type: "endingSoon",
          cause: auction.id,
          now,
          ...digestOf(follower),
        }),
      ),
    );
    await auction.ref.update({ endingSoonSent: true });
  }
};
