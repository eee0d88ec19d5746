import { range, uniq } from "es-toolkit";
import { alertRecord } from "../alerts/records.js";
import { lotTitle } from "../auction/lots.js";
import { isFinal } from "../auction/windows.js";
import { ledgerRecord } from "../bids/ledger.js";
import {
  BIDDING_FIELDS,
  eventPath,
  eventRecords,
  lotRecord,
  maxBidPath,
  maxBidRecord,
  priceText,
  secretRecord,
} from "../bids/records.js";
import { readDocument } from "../platform/documents.js";
import { ledgerOfLots } from "./queries.js";
import { replayLedger } from "./replay.js";

const userIdsOf = (list) => list.map(({ userId }) => userId);

const standingText = ({ lot, secret }, userId) => {
  if (lot.highBidderId === userId) return "You are the high bidder";
  return userIdsOf(secret.bidders).includes(userId)
    ? "You are outbid"
    : "You have no bid on it";
};

const voidAlert = (after, { userId, isOwn, now }) =>
  alertRecord({
    userId,
    type: "bidVoided",
    cause: `${after.lot.id}_${after.secret.lastPlace}`,
    now,
    title: `${isOwn ? "Your" : "A"} bid on lot ${after.lot.lotNumber} was voided`,
    body: `${lotTitle(after.lot)} is now at ${priceText(after.lot)}. ${standingText(after, userId)}.`,
    lotId: after.lot.id,
  });

/** What takes a lot from one replay to the other: `records` to store and `stale` paths to delete. */
const rewriteOf = (before, after, now) => {
  const { lot, secret, steps } = after;
  const standing = new Set(steps.map(({ entry }) => entry));
  const removed = before.steps
    .map(({ entry }) => entry)
    .filter((entry) => !standing.has(entry));
  const firstBidOf = ({ userId }) =>
    steps.find(({ entry }) => entry.userId === userId)?.entry;

  // If the public lot stays as it was, rivals learn nothing, not even that a max was voided.
  const moved = BIDDING_FIELDS.some((name) => lot[name] !== before.lot[name]);
  const owners = uniq(userIdsOf(removed));
  const told = moved ? userIdsOf(before.secret.bidders) : owners;

  const records = [
    ...(moved ? [lotRecord(lot)] : []),
    secretRecord(lot, secret),
    ...steps.flatMap((step) => eventRecords(step, step.entry.arrivedAt)),
    ...secret.bidders.map((bidder) =>
      maxBidRecord(lot, bidder, {
        now,
        firstBidAt: firstBidOf(bidder).arrivedAt,
      }),
    ),
    ...told.map((userId) =>
      voidAlert(after, { userId, isOwn: owners.includes(userId), now }),
    ),
  ];
  const stale = [
    ...range(lot.bidCount, before.lot.bidCount).map((index) =>
      eventPath(lot, index + 1),
    ),
    ...before.secret.bidders
      .filter((bidder) => !firstBidOf(bidder))
      .map(({ userId }) => maxBidPath(lot, userId)),
  ];
  return { records, stale, removed, told };
};

/** Why the bid at `place` cannot be voided, or null. "Open" goes by the stored states. */
const objection = (auction, { lot, steps, problems }, place) => {
  if (isFinal(lot)) return `is ${lot.state}, so its bids cannot be voided`;
  if (["closing", "closed"].includes(auction?.state)) {
    return "has closed, so its bids cannot be voided";
  }
  if (problems.length > 0) return `fails its audit: ${problems[0]}`;
  return steps.some(({ entry }) => entry.place === place)
    ? null
    : `has no standing bid ${place}`;
};

/**
 * Takes the bid at `place` off an open lot. One commit adds the void and its reason to the
 * ledger, rewrites the lot as if that bid had never come, and tells those affected.
 * Returns the new `lot`, the ledger entries `removed` and the user ids `told`.
 */
export const voidBid = (db, { lotId, place, reason }) =>
  db.runTransaction(async (transaction) => {
    const read = async (path) =>
      readDocument(await transaction.get(db.doc(path)));
    const lot = await read(`lots/${lotId}`);
    const [secret, auction, ledger] = await Promise.all([
      read(`lotSecrets/${lotId}`),
      read(`auctions/${lot.auctionId}`),
      transaction.get(ledgerOfLots(db, { lotIds: [lotId] })),
    ]);
    const entries = ledger.docs.map(readDocument);
    const before = replayLedger({ lot, secret: secret ?? {}, entries });
    const problem = objection(auction, before, place);
    if (problem) throw new Error(`Lot ${lot.lotNumber} ${problem}.`);

    // The operator's clock is not the server's, and a void must not predate a bid.
    const now = Math.max(Date.now(), before.steps.at(-1).entry.arrivedAt + 1);
    const entry = {
      userId: "operator",
      requestId: `${lotId}_${place}`,
      lotId,
      type: "void",
      voids: place,
      reason,
      arrivedAt: now,
      place: before.secret.lastPlace + 1,
    };
    const after = replayLedger({ lot, secret, entries: [...entries, entry] });
    const { records, stale, ...effects } = rewriteOf(before, after, now);
    for (const { path, data } of [ledgerRecord(entry), ...records]) {
      transaction.set(db.doc(path), data, { merge: true });
    }
    for (const path of stale) transaction.delete(db.doc(path));
    return { lot: after.lot, ...effects };
  });
