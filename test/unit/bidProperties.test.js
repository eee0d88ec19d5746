import assert from "node:assert/strict";
import { test } from "node:test";
import { chunk, maxBy } from "es-toolkit";
import * as fc from "fast-check";
import { oneStepAbove } from "../../functions/auction/increments.js";
import { checkLot } from "../../functions/audit/checkLot.js";
import { replayLedger } from "../../functions/audit/replay.js";
import { paperLot } from "../support/paperLot.js";

// Amounts gather at the bands' edges, so that ties and near ties are common.
const amount = fc.oneof(
  fc.integer({ min: 1, max: 120_000 }),
  fc
    .tuple(
      fc.constantFrom(1000, 5000, 25_000, 100_000),
      fc.constantFrom(-50, -10, -1, 0, 1, 50, 100),
    )
    .map(([edge, offset]) => edge + offset),
);
const terms = fc.record({
  startingPrice: fc.integer({ min: 1, max: 5000 }),
  reservePrice: fc.option(amount),
});
const bids = fc.array(
  fc.record({
    userId: fc.constantFrom("A", "B", "C", "D"),
    type: fc.constantFrom("max", "max", "live", "reserve"),
    amount,
  }),
  { maxLength: 30, size: "max" },
);
const risingBids = bids.map((list) =>
  list.toSorted((a, b) => a.amount - b.amount),
);

const forAnyAuction = (name, check) =>
  test(name, () =>
    fc.assert(
      fc.property(terms, fc.oneof(bids, risingBids), fc.nat(30), check),
      { seed: 4412, numRuns: 500 },
    ),
  );

/** Runs `check(paper, lotBefore)` after each bid, once the lot has a leader. */
const afterEveryBid = (name, check) =>
  forAnyAuction(name, (lotTerms, list) => {
    const paper = paperLot(lotTerms);
    for (const bid of list) {
      const before = { ...paper.lot, alerts: paper.stored("alerts") };
      paper.place(bid);
      if (paper.lot.bidCount > 0) check(paper, before);
    }
  });

const maxesIn = (entries) =>
  entries.filter(({ reply, type }) => reply && type !== "reserve");

/** `maxBy` keeps the first of equals. */
const highestEarliest = (entries) =>
  maxBy(maxesIn(entries), (entry) => entry.amount);

afterEveryBid("the price never falls", ({ lot }, before) =>
  assert.ok(lot.currentPrice >= before.currentPrice),
);

afterEveryBid("the price never passes the leader's max", ({ lot, entries }) =>
  assert.ok(lot.currentPrice <= highestEarliest(entries).amount),
);

afterEveryBid("the highest, earliest max leads", ({ lot, entries }) =>
  assert.equal(lot.highBidderId, highestEarliest(entries).userId),
);

afterEveryBid(
  "the price covers the best rival, by at most an increment",
  ({ lot, secret, entries }) => {
    const rival = highestEarliest(
      entries.filter(({ userId }) => userId !== lot.highBidderId),
    );
    const most = rival ? oneStepAbove(rival.amount) : lot.startingPrice;
    const met = entries.some(({ reply, type }) => reply && type === "reserve");
    assert.ok(lot.currentPrice >= (rival?.amount ?? lot.startingPrice));
    assert.ok(
      lot.currentPrice <= Math.max(most, met ? secret.reservePrice : 0),
    );
  },
);

afterEveryBid("the history ends at the lot's price", ({ lot, stored }) => {
  const { sequence, userId, amount: price } = stored("bidEvents").at(-1);
  assert.equal(stored("bidEvents").length, lot.bidCount);
  assert.deepEqual(
    [sequence, userId, price],
    [lot.bidCount, lot.highBidderId, lot.currentPrice],
  );
});

afterEveryBid("only losing the lead gives an alert", (paper, before) => {
  const fresh = paper.stored("alerts").slice(before.alerts.length);
  assert.deepEqual(
    fresh.map(({ userId }) => userId),
    [before.highBidderId].filter((id) => id && id !== paper.lot.highBidderId),
  );
});

forAnyAuction(
  "bids that share a transaction end as they would one by one",
  (lotTerms, list, size) => {
    const [single, shared] = [paperLot(lotTerms), paperLot(lotTerms)];
    for (const bid of list) single.place(bid);
    for (const turn of chunk(list, size + 1)) shared.place(...turn);

    assert.deepEqual(shared.entries, single.entries);
    for (const name of ["lots", "lotSecrets", "bidEvents", "alerts"]) {
      assert.deepEqual(shared.stored(name), single.stored(name));
    }
    const [events, maxBids] = ["bidEvents", "maxBids"].map(shared.stored);
    assert.deepEqual(checkLot({ ...shared, events, maxBids }, {}), []);
  },
);

forAnyAuction(
  "after a void, the highest, earliest max that stands leads",
  (lotTerms, list, pick) => {
    const { lot, secret, entries, place } = paperLot(lotTerms);
    place(...list);
    fc.pre(secret.lastPlace > 0);
    const voids = (pick % secret.lastPlace) + 1;
    entries.push({ type: "void", voids, place: secret.lastPlace + 1 });

    const after = replayLedger({ lot, secret, entries: entries.toReversed() });
    const standing = after.steps.map(({ entry }) => entry);
    const best = highestEarliest(standing);
    assert.deepEqual(after.problems, []);
    assert.ok(standing.every((entry) => entry.reply && entry.place !== voids));
    assert.equal(after.lot.highBidderId, best?.userId ?? null);
    assert.ok(after.lot.currentPrice <= (best?.amount ?? lot.startingPrice));
  },
);
