import assert from "node:assert/strict";
import { test } from "node:test";
import { describeBidResult } from "../../src/utils/bidResult.js";

const LOT = {
  state: "live",
  startingPrice: 1000,
  currentPrice: 1000,
  bidCount: 1,
  highBidderId: "rival",
};
const LEADING_SUBMISSION = {
  userId: "user",
  response: {
    status: "leading",
    currentPrice: 1050,
    nextAmount: 1100,
    bidCount: 2,
    yourMax: 2000,
  },
};

test("a response that is newer than the lot supplies the status and price", () => {
  const { status, currentPrice } = describeBidResult(LOT, LEADING_SUBMISSION);
  assert.deepEqual(
    { status, currentPrice },
    { status: "leading", currentPrice: 1050 },
  );
});

test("a lot that is newer than the response supplies the status and price", () => {
  const { title, currentPrice } = describeBidResult(
    { ...LOT, currentPrice: 2050, bidCount: 4 },
    LEADING_SUBMISSION,
  );
  assert.deepEqual(
    { title, currentPrice },
    { title: "You've been outbid", currentPrice: 2050 },
  );
});

test("a bid that resolves after the close reports the outcome", () => {
  const soldLot = { ...LOT, state: "sold", bidCount: 2, highBidderId: "user" };
  assert.equal(describeBidResult(soldLot, LEADING_SUBMISSION).title, "Won");
});

test("a too-low refusal hides a price that it proves stale", () => {
  const { currentPrice, nextAmount } = describeBidResult(LOT, {
    refusal: { reason: "too-low", nextAmount: 3000 },
  });
  assert.deepEqual(
    { currentPrice, nextAmount },
    { currentPrice: null, nextAmount: 3000 },
  );
});
