import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import {
  MAX_AMOUNT,
  formatMoney,
  formatNumber,
  isAmount,
  parseAmount,
} from "../../functions/auction/money.js";

test("money always names its currency", () => {
  assert.equal(formatMoney(45_000, "USD"), "US$45,000");
  assert.equal(formatMoney(950, "CAD"), "CA$950");
});

test("an amount is whole, from 1 to 10,000,000", () => {
  const values = [0, 1, -25, 1.5, 10_000_000, 10_000_001, NaN, "500", null];
  assert.deepEqual(values.filter(isAmount), [1, 10_000_000]);
});

test("an amount is read as people type it", () => {
  const texts = ["45,000", "45 000", "45\u202f000", "$45000", "45000.00"];
  for (const text of [...texts, " $ 45,000 ", "45 000 $", "45000."]) {
    assert.deepEqual(parseAmount(text), { amount: 45_000 }, text);
  }
});

test("what could be misread gets a message", () => {
  const problems = {
    "Enter an amount": ["", " ", "$", "0"],
    "Amounts go up to 10,000,000": ["10,000,001", "9".repeat(400)],
    "Enter whole dollars, such as 45,000": [
      ...["45,50", "45.000", "45000.50", "4,5000", "0,450", "45k"],
      ...["-45000", "4e4", "0x10", "1,000 000"],
    ],
  };
  for (const [problem, texts] of Object.entries(problems)) {
    for (const text of texts)
      assert.deepEqual(parseAmount(text), { problem }, text);
  }
});

test("every amount reads back from the way it is shown", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_AMOUNT }), (amount) =>
      assert.deepEqual(parseAmount(formatNumber(amount)), { amount }),
    ),
    { seed: 1 },
  );
});
