import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS } from "../../functions/auction/windows.js";
import { formatDuration } from "../../src/utils/duration.js";

for (const [durationMs, expected] of [
  [-5000, "0s"],
  [59_999, "59s"],
  [65_000, "1m 05s"],
  [DAY_MS - 1, "23h 59m"],
  [6 * DAY_MS + 2 * HOUR_MS, "6d 02h"],
]) {
  test(`formatDuration(${durationMs}) is "${expected}"`, () => {
    assert.equal(formatDuration(durationMs), expected);
  });
}
