import assert from "node:assert/strict";
import { test } from "node:test";
import { mapValues } from "es-toolkit";
import * as fc from "fast-check";
import { LIST_FILTERS, SORTS } from "../../functions/auction/searchOptions.js";
import { plainFacet, plainSearch } from "../support/plainSearch.js";
import { NOW, indexOf } from "../support/searchIndex.js";

const CHOICES = {
  industry: ["construction", "farming", "trucking"],
  kind: ["equipment", "attachment"],
  category: ["Tractors", "Excavators", "Boom Lifts"],
  manufacturer: ["JLG", "Jlg", "John Deere", "eXmark", "Volvo", "", null],
  country: ["US", "CA", "MX"],
  region: ["NE", "ON", "Sonora", ""],
};

const oneOf = (values) => fc.constantFrom(...values);
const small = fc.integer({ min: 1, max: 6 });
const spec = fc.option(fc.nat(6));
const someOf = (shape, maxLength) =>
  fc
    .subarray(Object.entries(shape), { maxLength })
    .chain((chosen) => fc.record(Object.fromEntries(chosen)));

const anyLot = fc.record({
  ...mapValues(CHOICES, oneOf),
  id: fc.nat(80).map((number) => `lot-${number}`),
  lotNumber: oneOf(["2", "10", "10A", "10a", "100", "GV43", "GV4300"]),
  model: oneOf(["35G", "320", "320D", "8320R", "S65", "s650", "T7", "", null]),
  city: oneOf(["Kearney", "Omaha", "london"]),
  lat: oneOf([27.5, 40.7, 41.3, 43, null]),
  lng: oneOf([-110, -99.1, -96]),
  year: fc.option(small),
  currentPrice: small,
  specs: fc.option(fc.record({ hours: spec, mileage: spec, horsepower: spec })),
  endAt: fc.nat(5).map((after) => NOW + after),
  state: fc.oneof(
    { arbitrary: oneOf(["upcoming", "proxy", "live"]), weight: 5 },
    oneOf(["sold", "unsold", "withdrawn"]),
  ),
});

/** Ids repeat, so later writes edit, close and reopen earlier lots. */
const anyWrites = fc.array(anyLot, {
  minLength: 30,
  maxLength: 120,
  size: "max",
});

const anyRange = fc
  .tuple(fc.option(fc.nat(3)), fc.option(fc.integer({ min: 3, max: 6 })))
  .map(([min, max]) => ({ min, max }));

const FIXED_FILTERS = {
  ...mapValues(CHOICES, (values) =>
    fc.subarray([...values.filter(Boolean), "none such"]),
  ),
  year: anyRange,
  hours: anyRange,
  mileage: anyRange,
  horsepower: anyRange,
  withinKm: oneOf([100, 400, 1500]),
};

const anyQuery = (filters) =>
  fc.record({
    text: fc.oneof(
      fc.constant(""),
      oneOf(["jlg", "omaha", "boom", "volvo tractors"]),
    ),
    filters: someOf(filters, 3),
    sort: oneOf([...SORTS, "distance"]),
    direction: oneOf(["asc", "desc"]),
    near: fc.constant({ lat: 41, lng: -98.5 }),
    pageSize: fc.integer({ min: 1, max: 9 }),
  });

function* pagesOf(index, query) {
  let cursor = null;
  do {
    const page = index.search({ ...query, cursor });
    yield page;
    ({ cursor } = page);
  } while (cursor);
}

const latest = (writes) => [
  ...new Map(writes.map((lot) => [lot.id, lot])).values(),
];
const idsOf = (lots) => lots.map(({ id }) => id);
const check = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 3, numRuns: 300 });
const anySearch = anyQuery({ ...FIXED_FILTERS, price: anyRange });

test("paging returns every match once, in order", () => {
  let severalPages = 0;
  check(anyWrites, anySearch, (writes, query) => {
    const expected = plainSearch(latest(writes), query, NOW);
    const pages = [...pagesOf(indexOf(writes), query)];
    assert.deepEqual(idsOf(pages.flatMap(({ lots }) => lots)), idsOf(expected));
    assert.equal(
      pages.length,
      Math.ceil(expected.length / query.pageSize) || 1,
    );
    for (const { total } of pages) assert.equal(total, expected.length);
    if (pages.length > 1) severalPages++;
  });
  assert.ok(severalPages > 100, `only ${severalPages} searches had two pages`);
});

test("each facet counts what its choices would leave", () => {
  check(anyWrites, anySearch, (writes, query) => {
    const { facets } = indexOf(writes).search(query);
    for (const field of [...LIST_FILTERS, "endAt"]) {
      assert.deepEqual(
        facets[field]
          .map(({ value, count }) => [String(value).toLowerCase(), count])
          .sort(),
        Object.entries(plainFacet(latest(writes), query, NOW, field)).sort(),
      );
    }
  });
});

test("no lot is repeated or skipped while prices change and lots already seen go", () => {
  check(anyWrites, anyQuery(FIXED_FILTERS), (writes, query) => {
    const expected = plainSearch(latest(writes), query, NOW);
    const index = indexOf(writes);
    const seen = [];
    for (const { lots } of pagesOf(index, query)) {
      if (seen.length > 0)
        for (const lot of lots)
          assert.equal(lot.currentPrice, 100 * seen.length);
      seen.push(...lots);
      for (const lot of expected)
        index.put({ ...lot, currentPrice: 100 * seen.length });
      for (const lot of seen) index.put({ ...lot, state: "withdrawn" });
    }
    assert.deepEqual(idsOf(seen), idsOf(expected));
  });
});
