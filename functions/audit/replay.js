import { isEqual, sortBy } from "es-toolkit";
import { applyBid, openingState } from "../auction/applyBid.js";
import { reserveStatusOf } from "../auction/outcome.js";

// A step is what `applyBid` returned for a bid that stands, with that bid's ledger `entry`.

const unbid = (lot) => ({
  lot: { ...lot, ...openingState(lot, {}), state: "live" },
  secret: { bidders: [] },
});

/** Puts an entry to the rules after `steps`, under the terms that the lot had at the time. */
const applyEntry = (lot, steps, entry) => {
  const before = steps.at(-1) ?? unbid(lot);
  const { reservePrice, ...terms } = entry.terms;
  return applyBid(
    { ...before.lot, ...terms },
    { ...before.secret, reservePrice },
    entry,
  );
};

/**
 * The steps as if the bid at `place` had never come. A one-tap bid counts as the max that it
 * resolved as, even if its bidder would have led already. A bid that the rules now refuse lapses.
 */
const stepsWithout = (lot, steps, place) => {
  const kept = [];
  for (const { entry } of steps) {
    if (entry.place === place) continue;
    const type = entry.type === "live" ? "max" : entry.type;
    const step = applyEntry(lot, kept, { ...entry, type });
    if (!step.refusal) kept.push({ ...step, entry });
  }
  return kept;
};

const answerOf = ({ refusal, reply }) => refusal?.reason ?? reply;

/** How the answer that a bidder got differs from the one that the rules give, or null. */
const wrongAnswer = (lot, entry, step) => {
  const [given, due] = [entry, step].map(answerOf);
  if (given === "withdrawn" && lot.state === "withdrawn") return null;
  const name = entry.refusal
    ? `a request after bid ${entry.place}`
    : `bid ${entry.place}`;
  if (entry.reply && entry.arrivedAt >= lot.endAt) {
    return `${name} arrived late and was counted`;
  }
  if (isEqual(given, due)) return null;
  return given === "closed"
    ? `${name} arrived in time and was refused as late`
    : `${name} was answered ${JSON.stringify(given)}, but the rules give ${JSON.stringify(due)}`;
};

/** The entries that have a place in their lot's order, in that order. */
export const inOrder = (entries) =>
  sortBy(
    entries.filter(({ place }) => place !== undefined),
    ["place", ({ refusal }) => (refusal ? 1 : 0)],
  );

/**
 * Replays a lot's ledger through the rules. Returns the `lot` and `secret` that it leads to,
 * the `steps` that stand, and the `problems` of the ledger itself.
 */
export const replayLedger = ({ lot, secret, entries }) => {
  const problems = [];
  let steps = [];
  let lastPlace = 0;

  for (const entry of inOrder(entries)) {
    if (entry.place !== lastPlace + (entry.refusal ? 0 : 1)) {
      problems.push(`the ledger goes from bid ${lastPlace} to ${entry.place}`);
    }
    lastPlace = entry.place;
    if (entry.type === "void") {
      steps = stepsWithout(lot, steps, entry.voids);
      continue;
    }
    const step = applyEntry(lot, steps, entry);
    problems.push(wrongAnswer(lot, entry, step));
    if (entry.reply && step.reply) steps.push({ ...step, entry });
  }

  const last = steps.at(-1) ?? unbid(lot);
  const { currentPrice, highBidderId, bidCount } = last.lot;
  const reserveStatus = reserveStatusOf(last.lot, secret);
  return {
    lot: { ...lot, currentPrice, highBidderId, bidCount, reserveStatus },
    secret: { ...secret, bidders: last.secret.bidders, lastPlace },
    steps,
    problems: problems.filter(Boolean),
  };
};
