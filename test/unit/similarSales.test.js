import assert from "node:assert/strict";
import { test } from "node:test";
import { compareSales } from "../../functions/comparables/compareSales.js";

const TRACTOR = {
  id: "this",
  kind: "equipment",
  category: "Tractors",
  manufacturer: "John Deere",
  model: "8320R",
  year: 2019,
  specs: { horsepower: 320 },
  currency: "USD",
  currentPrice: 1000,
  endAt: Date.UTC(2027, 0, 13),
};

/** Compares a lot with sales that differ from it by the given fields. */
const compare = (differences, lotFields) => {
  const lot = { ...TRACTOR, ...lotFields };
  return compareSales(
    lot,
    differences.map((fields, at) => ({ ...lot, id: `sale-${at}`, ...fields })),
  );
};
const three = (fields) => [fields, fields, fields];

test("the closest likeness with three sales is chosen", () => {
  const tiers = [
    [
      { year: 2016, manufacturer: "JOHN DEERE", model: "8320 r" },
      "John Deere 8320R, 2016 to 2022",
    ],
    [{ model: "8320RT" }, "John Deere 8320 series, 2016 to 2022"],
    [{ year: 2015 }, "John Deere 8320R"],
    [{ model: "8320", year: null }, "John Deere 8320 series"],
    [
      {
        manufacturer: "Case IH",
        model: "Magnum 340",
        specs: { horsepower: 340 },
      },
      "Tractors of 272 to 368 hp, 2016 to 2022",
    ],
  ];
  tiers.forEach(([, expected], at) => {
    const { match, count } = compare(
      tiers.slice(at).flatMap(([fields]) => three(fields)),
    );
    assert.deepEqual({ match, count }, { match: expected, count: 3 });
  });
});

test("the figures are those of the sales shown: the newest twenty", () => {
  const { count, median, low, high, sales } = compare(
    Array.from({ length: 25 }, (_, week) => ({
      endAt: week,
      currentPrice: 25 * (week + 1),
    })),
  );
  assert.deepEqual([count, median, low, high], [20, 388, 150, 625]);
  assert.deepEqual([sales[0].endAt, sales.at(-1).endAt], [24, 5]);
});

test("fewer than three sales give no range", () => {
  const { sales, ...reply } = compare([{}, { year: 2010 }]);
  assert.equal(sales.length, 2);
  assert.deepEqual(reply, {
    currency: "USD",
    count: 2,
    match: "John Deere 8320R",
    median: null,
    low: null,
    high: null,
  });
});

test("the years named never pass the auction's own", () => {
  assert.equal(
    compare(three({}), { year: 2026 }).match,
    "John Deere 8320R, 2023 to 2027",
  );
});

test("unlike machines are never offered", () => {
  const unlike = {
    "the lot itself": [{ id: TRACTOR.id }],
    "a far smaller model": [{ model: "1025R", specs: { horsepower: 24 } }],
    "a longer model number": [{ model: "83200", specs: null }],
    "another maker's model number": [{ manufacturer: "Valtra", specs: {} }],
    "an attachment for it": [{ kind: "attachment" }],
    "a catch-all category": [
      { model: "X9" },
      { category: "Other Construction" },
    ],
    "a catch-all model": [{}, { model: "Other Pickups", specs: undefined }],
    "a shared width": [
      { model: '72" Roller' },
      { model: '72" Sweeper', specs: {} },
    ],
    "shared blanks": [{}, { manufacturer: "", model: null, year: null }],
    "odds and ends": [
      {},
      { manufacturer: null, model: "Steel Pipe", category: "Other Farm" },
    ],
  };
  for (const [name, [sale, lot]] of Object.entries(unlike))
    assert.deepEqual(compare(three(sale), lot).sales, [], name);
});
