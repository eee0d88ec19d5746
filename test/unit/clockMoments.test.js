import assert from "node:assert/strict";
import { test } from "node:test";
import { readMoment } from "../../dev/commands/moments.js";

const resolveMoment = (when, now) =>
  new Date(readMoment(when)(Date.parse(now))).toISOString();

// Daylight saving time starts between the closes of 10 and 17 March 2027.
for (const [when, expected] of [
  ["proxy", "2027-03-10T15:00:00.000Z"],
  ["last-minute", "2027-03-10T15:59:00.000Z"],
  ["closed", "2027-03-10T16:00:35.000Z"],
  ["live", "2027-03-16T15:00:00.000Z"],
]) {
  test(`"${when}" resolves to its next occurrence`, () => {
    assert.equal(resolveMoment(when, "2027-03-10T11:00Z"), expected);
  });
}

test('while an auction is closing, "closed" refers to that auction', () => {
  assert.equal(
    resolveMoment("closed", "2027-03-10T16:00:10Z"),
    "2027-03-10T16:00:35.000Z",
  );
});

test("an ISO time is parsed with its UTC offset", () => {
  assert.equal(
    resolveMoment("2027-03-10T09:59-06:00", "2027-01-01T00:00Z"),
    "2027-03-10T15:59:00.000Z",
  );
});

test("any other argument throws the usage message", () => {
  for (const when of ["", "soon", "4412", "2027-02-30", "live closed"]) {
    assert.throws(() => readMoment(when), /^Error: Usage: .*last-minute/, when);
  }
});
