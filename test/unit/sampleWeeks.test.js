import assert from "node:assert/strict";
import { test } from "node:test";
import { range, sortBy, uniq } from "es-toolkit";
import { BIDDER } from "../../dev/samples/people.js";
import { planWeeks } from "../../dev/samples/planWeeks.js";
import { closeOn, nextClose } from "../../functions/auction/calendar.js";
import { outcomeOf, standingOf } from "../../functions/auction/outcome.js";
import { paperLot } from "../support/paperLot.js";

/** Returns a planned lot's state after its `bids`, with the `refusals` of any that failed. */
const simulateLot = ({ listing, bids }, { isClosed }) => {
  const { lot, secret, place } = paperLot(listing);
  const ledgerEntries = place(
    ...sortBy(bids, ["round"]).map(({ person, amount }) => ({
      userId: person.id,
      amount,
    })),
  );
  return {
    ...lot,
    ...listing,
    state: isClosed ? outcomeOf(lot, secret) : lot.state,
    refusals: ledgerEntries.flatMap(({ refusal }) => refusal ?? []),
  };
};

// The samples depend on the date, so the tests cover start dates across a year.
const plans = range(0, 52, 2).map((weekIndex) => {
  const openEndAt = nextClose(closeOn("2027-01-06"), weekIndex);
  const weeks = planWeeks(openEndAt).map(({ endAt, lots }) => ({
    endAt,
    lots: lots.map((lot) => simulateLot(lot, { isClosed: endAt < openEndAt })),
  }));
  const [lastWeek, openWeek, upcomingWeek] = weeks.slice(-3);
  return { openEndAt, weeks, lastWeek, openWeek, upcomingWeek };
});

const findLot = (week, lotNumber) =>
  week.lots.find((lot) => lot.lotNumber === lotNumber);

const getBidderStandings = (week, lotNumbers) =>
  lotNumbers.map((lotNumber) =>
    standingOf(findLot(week, lotNumber), BIDDER.id),
  );

const countSimilarSales = (weeks, lot) =>
  weeks
    .flatMap(({ lots }) => lots)
    .filter(
      ({ state, manufacturer, model, currency }) =>
        state === "sold" &&
        manufacturer === lot.manufacturer &&
        model === lot.model &&
        currency === lot.currency,
    ).length;

test("the bidding rules accept every sample bid", () => {
  for (const { lots } of plans.flatMap(({ weeks }) => weeks)) {
    assert.deepEqual(
      lots.flatMap(({ refusals }) => refusals),
      [],
    );
  }
});

test("the weeks are consecutive, and the open one ends at the given time", () => {
  for (const { openEndAt, weeks } of plans) {
    assert.deepEqual(
      weeks.map(({ endAt }) => endAt),
      range(-4, 2).map((weekOffset) => nextClose(openEndAt - 1, weekOffset)),
    );
  }
});

test("lot numbers are unique within a week", () => {
  for (const { lots } of plans.flatMap(({ weeks }) => weeks)) {
    const lotNumbers = lots.map(({ lotNumber }) => lotNumber);
    assert.deepEqual(uniq(lotNumbers), lotNumbers);
  }
});

test("the upcoming week has no bids", () => {
  for (const { upcomingWeek } of plans) {
    assert.ok(upcomingWeek.lots.every(({ bidCount }) => bidCount === 0));
  }
});

test("the upcoming week keeps its listings when it opens", () => {
  const [{ openEndAt }] = plans;
  const upcomingLots = planWeeks(openEndAt).at(-1).lots;
  const openedLots = planWeeks(nextClose(openEndAt)).at(-2).lots;
  assert.deepEqual(
    openedLots.slice(-upcomingLots.length).map(({ listing }) => listing),
    upcomingLots.map(({ listing }) => listing),
  );
});

test("the bidder login has a closed lot with each outcome", () => {
  for (const { lastWeek } of plans) {
    const standings = getBidderStandings(lastWeek, ["4401", "4402", "4403"]);
    assert.deepEqual(standings, ["won", "lost", "reserve-not-met"]);
  }
});

test("the bidder login leads some open lots and is outbid on others", () => {
  for (const { openWeek } of plans) {
    assert.deepEqual(
      getBidderStandings(openWeek, ["4412", "4413", "4414", "4415", "4416"]),
      ["outbid", "leading", "leading", "leading", "outbid"],
    );
  }
});

test("lot 4415 is below its reserve", () => {
  for (const { openWeek } of plans) {
    assert.equal(findLot(openWeek, "4415").reserveStatus, "not-met");
  }
});

test("lot 4412 has at least three similar sales", () => {
  for (const { weeks, openWeek } of plans) {
    assert.ok(countSimilarSales(weeks, findLot(openWeek, "4412")) >= 3);
  }
});

test("90% of open lots have at least three similar sales", () => {
  for (const { weeks, openWeek } of plans) {
    const lotsWithSales = openWeek.lots.filter(
      (lot) => countSimilarSales(weeks, lot) >= 3,
    );
    assert.ok(lotsWithSales.length >= openWeek.lots.length * 0.9);
  }
});
