import assert from "node:assert/strict";
import { test } from "node:test";
import { indexOf } from "../support/searchIndex.js";

const sorted = (field, values, direction) =>
  indexOf(values.map((value) => ({ [field]: value })))
    .search({ sort: field, direction })
    .lots.map((lot) => lot[field]);

test("lot numbers and models sort naturally, with blanks last both ways", () => {
  for (const field of ["lotNumber", "model"]) {
    const values = ["100", "", "10A", "2", "10"];
    assert.deepEqual(sorted(field, values, "asc"), [
      "2",
      "10",
      "10A",
      "100",
      "",
    ]);
    assert.deepEqual(sorted(field, values, "desc"), [
      "100",
      "10A",
      "10",
      "2",
      "",
    ]);
  }
});

test("a lot added between two pages takes its place in the order", () => {
  const index = indexOf(["1", "3", "5"].map((lotNumber) => ({ lotNumber })));
  const { cursor } = index.search({ pageSize: 2 });
  for (const lotNumber of ["2", "4"]) index.put({ id: lotNumber, lotNumber });
  assert.deepEqual(
    index.search({ cursor }).lots.map(({ lotNumber }) => lotNumber),
    ["4", "5"],
  );
});

test("values that differ in case are one choice, in the commonest spelling", () => {
  const { search } = indexOf(
    ["Genie", "Jlg", "JLG", "JLG ", null].map((manufacturer) => ({
      manufacturer,
    })),
  );
  const { total, facets } = search({ filters: { manufacturer: ["jlg"] } });
  assert.equal(total, 3);
  assert.deepEqual(facets.manufacturer, [
    { value: "JLG", count: 3 },
    { value: "Genie", count: 1 },
  ]);
});

const BY_DISTANCE = {
  sort: "distance",
  near: { lat: 40.123456, lng: -98.654321 },
  pageSize: 1,
};
const PLACES = [
  { lat: 41, lng: -99 },
  { lat: 42, lng: -99 },
];
const decode = (cursor) => Buffer.from(cursor, "base64url").toString();

test("a cursor says nothing of the user's position", () => {
  const { search } = indexOf(PLACES);
  const elsewhere = { ...BY_DISTANCE, near: { lat: 30, lng: -90 } };
  assert.equal(
    decode(search(BY_DISTANCE).cursor),
    decode(search(elsewhere).cursor),
  );
});

test("a cursor whose values are damaged is refused", () => {
  const { search } = indexOf(PLACES);
  const sound = decode(search(BY_DISTANCE).cursor);
  for (const damaged of [
    sound.replace("41", '"north"'),
    sound.replace("41", "410"),
    sound.replace("listing", "other"),
    "null",
  ]) {
    const cursor = Buffer.from(damaged).toString("base64url");
    assert.throws(
      () => search({ ...BY_DISTANCE, cursor }),
      /That cursor is not from this search/,
    );
  }
});
