import { applyBid } from "../auction/applyBid.js";
import { bidderRefusal, refusal } from "../auction/bidRefusals.js";
import {
  BID_DEADLINE_MS,
  auctionStateAt,
  lotStateIn,
} from "../auction/windows.js";
import {
  eventRecords,
  lotRecord,
  maxBidRecord,
  outbidAlert,
  secretRecord,
} from "./records.js";

/** Whether a bid that arrived before `endAt` has since missed its deadline or the lot's settlement. */
const isOverdue = (lot, { arrivedAt }, now) => {
  if (arrivedAt >= lot.endAt) return false;
  const isSettled = now >= lot.endAt && ["sold", "unsold"].includes(lot.state);
  return isSettled || now - arrivedAt >= BID_DEADLINE_MS;
};

/** Why a bid never reaches the auction's rules, or null. */
const gateRefusal = ({ lot, secret, users, now }, bid) => {
  if (!lot || !secret) return refusal("no-lot");
  if (isOverdue(lot, bid, now)) return refusal("busy");
  return bidderRefusal(users.get(bid.userId), lot);
};

/** What a run of accepted bids changes. Each document is written once, as it ends up. */
const changesOf = (before, accepted) => {
  if (accepted.length === 0) return [];
  const { now } = before;
  const { lot, secret } = accepted.at(-1);
  const moved = lot.bidCount !== before.lot.bidCount;

  const history = accepted.flatMap((step, index) => {
    const { highBidderId: userId } = (accepted[index - 1] ?? before).lot;
    const events = eventRecords(step, step.bid.arrivedAt);
    if (!userId || userId === step.lot.highBidderId) return events;
    const place = step.secret.lastPlace;
    return [...events, outbidAlert(step.lot, { userId, place, now })];
  });

  const maxBids = secret.bidders.flatMap((bidder, index) => {
    const first = accepted.find(({ bid }) => bid.userId === bidder.userId);
    const led = bidder.userId === before.lot.highBidderId;
    if (!first && !(led && moved)) return [];
    const isNew = !before.secret.bidders?.[index];
    const firstBidAt = isNew ? first.bid.arrivedAt : undefined;
    return [maxBidRecord(lot, bidder, { now, firstBidAt })];
  });

  // A bid brings the state up to date, so the schedule never has to compete for a hot lot.
  const state = lotStateIn(auctionStateAt(lot.endAt, now));
  // A raised max leaves the public lot untouched, so that not even `updatedAt` tells of it.
  return [
    ...(moved ? [lotRecord({ ...lot, state })] : []),
    secretRecord(lot, secret),
    ...maxBids,
    ...history,
  ];
};

/**
 * Decides new bids on one lot, in order. `before` is `{ lot, secret, users, now }`, with `users`
 * a map by id. Returns each bid's ledger entry, and the records that the accepted ones change.
 * An accepted bid takes the lot's next place; a refused one notes the place that it followed.
 */
export const decideBids = (before, bids) => {
  const accepted = [];
  const entries = bids.map((bid) => {
    const barred = gateRefusal(before, bid);
    if (barred) return { ...bid, refusal: barred };

    const { lot, secret } = accepted.at(-1) ?? before;
    const { reservePrice = null, lastPlace = 0 } = secret;
    const { startingPrice, endAt } = lot;
    const terms = { startingPrice, reservePrice, endAt };
    const place = lastPlace + 1;
    const step = applyBid(lot, { ...secret, lastPlace: place }, bid);
    if (step.refusal) {
      return { ...bid, terms, place: lastPlace, refusal: step.refusal };
    }
    accepted.push({ ...step, bid });
    return { ...bid, terms, place, reply: step.reply };
  });
  return { entries, records: changesOf(before, accepted) };
};
