import assert from "node:assert/strict";
import { test } from "node:test";
import { applyBid } from "../../functions/auction/applyBid.js";
import { nextAmount } from "../../functions/auction/increments.js";
import { outcomeOf, standingOf } from "../../functions/auction/outcome.js";
import { DAY_MS } from "../../functions/auction/windows.js";
import { END_AT, paperLot } from "../support/paperLot.js";

/** Applies bids such as "A 5000" or "B 1050 live" in turn, and returns the last one's result. */
const play = (bids, { arrivedAt = END_AT - 1, ...terms } = {}) =>
  bids.reduce(({ lot, secret }, text) => {
    const [userId, amount, type = "max"] = text.split(" ");
    const bid = { userId, type, amount: Number(amount), arrivedAt };
    return applyBid(lot, secret, bid);
  }, paperLot(terms));

const standing = ({ lot }) => `${lot.highBidderId} ${lot.currentPrice}`;

test("the increment follows the price's band", () => {
  const steps = [
    [1, 25],
    [999, 25],
    [1000, 50],
    [4999, 50],
    [5000, 100],
    [24_999, 100],
    [25_000, 250],
    [99_999, 250],
    [100_000, 500],
  ];
  for (const [currentPrice, step] of steps) {
    assert.equal(
      nextAmount({ currentPrice, bidCount: 1 }),
      currentPrice + step,
    );
  }
  assert.equal(nextAmount({ startingPrice: 700, bidCount: 0 }), 700);
});

const RULINGS = [
  ["the first bid leads at the starting price", "A 5000", "A 1000"],
  ["a proxy defends by one increment", "A 5000, B 4000", "A 4050"],
  ["a proxy defends only up to its max", "A 4020, B 4000", "A 4020"],
  ["the increment is that of the beaten amount", "A 4990, B 9000", "B 5040"],
  ["the earlier of two equal maxes leads", "A 6000, B 6000", "A 6000"],
  ["a tie goes to who reached it first", "B 4000, A 6000, B 6000", "A 6000"],
  ["less than an increment more still leads", "A 50000, B 50001", "B 50001"],
  ["a one-tap bid resolves as a max", "A 1000, B 3000 live", "B 1050"],
];
for (const [ruling, bids, expected] of RULINGS) {
  test(ruling, () => assert.equal(standing(play(bids.split(", "))), expected));
}

test("a leader's raise leaves the price and the bid count", () => {
  const before = play(["A 5000", "B 5000"]);
  const after = play(["A 5000", "B 5000", "A 9000"]);
  assert.deepEqual([after.lot, after.events], [before.lot, []]);
  assert.equal(after.reply.yourMax, 9000);
});

test("the bid count includes automatic bids, under each bidder's number", () => {
  const { lot, events } = play(["A 5000", "B 6000"]);
  assert.equal(lot.bidCount, 3);
  assert.deepEqual(events, [
    { userId: "A", bidderNumber: 1, amount: 5000, source: "proxy_auto" },
    { userId: "B", bidderNumber: 2, amount: 5100, source: "live" },
  ]);
});

test("a max that is not raised is named, even when it is also too low", () => {
  for (const amount of [5000, 1000]) {
    assert.deepEqual(play(["A 5000", `A ${amount}`]).refusal, {
      reason: "max-not-raised",
      message: "Your max is already US$5,000. You can only raise it",
    });
  }
});

test("a one-tap bid that the price has passed is refused, never raised", () => {
  assert.deepEqual(play(["A 5000", "B 3000", "C 1050 live"]).refusal, {
    reason: "too-low",
    message: "The next allowed bid is US$3,100",
    nextAmount: 3100,
  });
});

test("each window takes its own kinds of bid, from its first millisecond", () => {
  const moments = [
    [7 * DAY_MS + 1, "not-open", "not-open"],
    [7 * DAY_MS, "leading", "max-only"],
    [DAY_MS + 1, "leading", "max-only"],
    [DAY_MS, "leading", "leading"],
    [1, "leading", "leading"],
    [0, "closed", "closed"],
  ];
  for (const [left, ...expected] of moments) {
    const answers = ["max", "live"]
      .map((type) => play([`A 1000 ${type}`], { arrivedAt: END_AT - left }))
      .map(({ refusal, reply }) => refusal?.reason ?? reply.status);
    assert.deepEqual(answers, expected, `${left} ms left`);
  }
});

test("the price does not jump to the reserve unless the leader meets it", () => {
  const terms = { startingPrice: 10_000, reservePrice: 40_000 };
  const under = play(["A 40000"], terms);
  assert.equal(standing(under), "A 10000");
  assert.equal(under.lot.reserveStatus, "not-met");
  assert.equal(outcomeOf(under.lot, under.secret), "unsold");

  const met = play(["A 40000", "A - reserve"], terms);
  assert.equal(standing(met), "A 40000");
  assert.equal(met.lot.reserveStatus, "met");
  assert.equal(outcomeOf(met.lot, met.secret), "sold");
});

test("a lot with no reserve sells on any bid, and none sells without one", () => {
  const { lot, secret } = play(["A 1000"]);
  assert.equal(outcomeOf(lot, secret), "sold");
  for (const unbid of [paperLot(), paperLot({ reservePrice: 1000 })]) {
    assert.equal(outcomeOf(unbid.lot, unbid.secret), "unsold");
  }
});

test("a bidder's standing follows the lot's state", () => {
  const standings = {
    live: ["leading", "outbid"],
    sold: ["won", "lost"],
    unsold: ["reserve-not-met", "lost"],
    withdrawn: ["withdrawn", "withdrawn"],
  };
  for (const [state, expected] of Object.entries(standings)) {
    const lot = { state, highBidderId: "A" };
    assert.deepEqual([standingOf(lot, "A"), standingOf(lot, "B")], expected);
  }
});
