import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import {
  closeDate,
  closeOn,
  nextClose,
} from "../../functions/auction/calendar.js";
import {
  BID_DEADLINE_MS,
  CLOSING_MS,
  HOUR_MS,
  auctionStateAt,
  lotPhaseAt,
} from "../../functions/auction/windows.js";

const endAt = Date.parse("2027-03-17T15:00Z");

test("an auction closes at 10:00 Central, daylight saving included", () => {
  assert.equal(closeOn("2027-03-10"), Date.parse("2027-03-10T16:00Z"));
  assert.equal(closeOn("2027-03-17"), endAt);
});

test("only a real Wednesday is a closing day", () => {
  assert.throws(() => closeOn("2027-03-11"), /is a Thursday/);
  for (const text of ["2027-02-31", "2027-3-10", "10/03/2027", ""]) {
    assert.throws(() => closeOn(text), /is not a date/);
  }
});

test("the next close is the following week's from the instant of a close", () => {
  assert.equal(nextClose(endAt - 1), endAt);
  assert.equal(closeDate(nextClose(endAt)), "2027-03-24");
  assert.equal(closeDate(nextClose(endAt - 1, -1)), "2027-03-10");
});

test("any moment lies between two closes that are Wednesdays at 10:00", () => {
  const central = new Intl.DateTimeFormat("en-GB", {
    timeZone: "America/Chicago",
    weekday: "long",
    hour: "2-digit",
    minute: "2-digit",
  });
  fc.assert(
    fc.property(fc.integer({ min: -50_000, max: 50_000 }), (hours) => {
      const now = endAt + hours * HOUR_MS;
      assert.ok(nextClose(now, -1) <= now && now < nextClose(now));
      assert.match(central.format(nextClose(now)), /^Wednesday,? 10:00$/);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("windows are half-open, at exactly 168 and 24 hours", () => {
  const moments = [
    [-168 * HOUR_MS - 1, "scheduled", "upcoming"],
    [-168 * HOUR_MS, "proxy", "proxy"],
    [-24 * HOUR_MS - 1, "proxy", "proxy"],
    [-24 * HOUR_MS, "live", "live"],
    [-1, "live", "live"],
    [0, "closing", "closing"],
    [BID_DEADLINE_MS, "closing", "closing"],
    [CLOSING_MS, "closed", "closing"],
  ];
  for (const [offset, state, phase] of moments) {
    assert.equal(auctionStateAt(endAt, endAt + offset), state);
    assert.equal(lotPhaseAt({ endAt, state: "proxy" }, endAt + offset), phase);
  }
});

test("a final state holds whatever the time", () => {
  for (const state of ["withdrawn", "sold", "unsold"]) {
    assert.equal(lotPhaseAt({ endAt, state }, endAt - HOUR_MS), state);
  }
});
