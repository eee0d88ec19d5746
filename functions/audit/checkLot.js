import { isEqual, keyBy, union } from "es-toolkit";
import { outcomeOf } from "../auction/outcome.js";
import { isFinal } from "../auction/windows.js";
import { replayLedger } from "./replay.js";

const show = (value) => JSON.stringify(value ?? null);

/** Where a stored document differs from the fields that are due. Either may be missing. */
const differences = (name, stored, due) => {
  if (!due) return stored ? [`${name} should not exist`] : [];
  if (!stored) return [`${name} is missing`];
  return Object.keys(due)
    .filter((field) => !isEqual(stored[field] ?? null, due[field]))
    .map(
      (field) =>
        `${name} has ${field} ${show(stored[field])}, but the ledger gives ${show(due[field])}`,
    );
};

const listDifferences = (name, key, storedList, dueList) => {
  const [stored, due] = [storedList, dueList].map((list) =>
    keyBy(list, (item) => item[key]),
  );
  const doubled = Object.keys(stored).length < storedList.length;
  return [
    ...(doubled ? [`a ${name} is there twice`] : []),
    ...union(Object.keys(stored), Object.keys(due)).flatMap((id) =>
      differences(`${name} ${id}`, stored[id], due[id]),
    ),
  ];
};

const stateDue = ({ lot, secret }, auctionClosed) =>
  lot.state !== "withdrawn" && (auctionClosed || isFinal(lot))
    ? outcomeOf(lot, secret)
    : lot.state;

/** Between a withdrawal and the run that voids its bids, a max bid may have either status. */
const maxBidDue = (lot, { userId, max }) => {
  const leads = userId === lot.highBidderId;
  return {
    userId,
    amount: max,
    ...(leads && { price: lot.currentPrice }),
    ...(lot.state === "withdrawn"
      ? lot.bidsVoidedAt && { status: "void" }
      : { status: leads ? "leading" : "outbid" }),
  };
};

/**
 * Every way in which what is stored of a lot, `{ lot, secret, entries, events, maxBids, sale }`,
 * disagrees with its ledger replayed through the rules, in words.
 */
export const checkLot = (stored, { auctionClosed }) => {
  if (!stored.secret) return ["its secret is missing, so it takes no bids"];
  const replayed = replayLedger(stored);
  const { lot, secret, steps } = replayed;
  const { currentPrice, highBidderId, bidCount, reserveStatus } = lot;
  const state = stateDue(replayed, auctionClosed);

  return [
    ...replayed.problems,
    ...differences("the lot", stored.lot, {
      state,
      highBidderId,
      bidCount,
      ...(bidCount > 0 && { currentPrice, reserveStatus }),
    }),
    ...differences(
      "the secret",
      { bidders: [], lastPlace: 0, ...stored.secret },
      secret,
    ),
    ...listDifferences(
      "bid event",
      "sequence",
      stored.events,
      steps
        .flatMap(({ events }) => events)
        .map((event, index) => ({ ...event, sequence: index + 1 })),
    ),
    ...listDifferences(
      "max bid",
      "userId",
      stored.maxBids,
      secret.bidders.map((bidder) => maxBidDue(lot, bidder)),
    ),
    ...differences(
      "the sale",
      stored.sale,
      state === "sold" && { bidderId: highBidderId, amount: currentPrice },
    ),
  ];
};
