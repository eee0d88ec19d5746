import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { uniq } from "es-toolkit";
import { ROOT } from "../../dev/emulators/environment.js";
import { generateListings } from "../../dev/samples/generateListings.js";
import { INDUSTRIES, KINDS } from "../../functions/auction/lots.js";
import { isAmount } from "../../functions/auction/money.js";
import { readRegion } from "../../functions/auction/places.js";

const listings = generateListings(5000, 1);
const listDistinctValues = (getValues) =>
  uniq(listings.flatMap(getValues)).sort();

test("the seed determines the listings", () => {
  assert.deepEqual(generateListings(50, 1), listings.slice(0, 50));
  assert.notDeepEqual(generateListings(50, 2), listings.slice(0, 50));
});

test("lot numbers are unique", () => {
  const lotNumbers = listDistinctValues(({ lotNumber }) => lotNumber);
  assert.equal(lotNumbers.length, listings.length);
});

test("every region belongs to its country", () => {
  for (const { country, region } of listings) {
    assert.equal(readRegion(country, region), region);
  }
});

test("every starting price is a valid amount", () => {
  assert.ok(listings.every(({ startingPrice }) => isAmount(startingPrice)));
});

test("every reserve is a valid amount above the starting price", () => {
  for (const { startingPrice, reservePrice } of listings) {
    if (reservePrice === null) continue;
    assert.ok(isAmount(reservePrice) && reservePrice > startingPrice);
  }
});

test("every industry has listings of every kind", () => {
  const pairs = listDistinctValues(({ industry, kind }) => industry + kind);
  assert.equal(pairs.length, INDUSTRIES.length * KINDS.length);
});

test("Canadian listings use CAD, and the others USD", () => {
  assert.deepEqual(
    listDistinctValues(({ country, currency }) => `${country} ${currency}`),
    ["CA CAD", "MX USD", "US USD"],
  );
});

test("year, manufacturer and model are each null in a few listings", () => {
  for (const field of ["year", "manufacturer", "model"]) {
    const nullCount = listings.filter(
      (listing) => listing[field] === null,
    ).length;
    assert.ok(nullCount > 0 && nullCount < listings.length / 10, field);
  }
});

const MEDIA_DIRECTORY = path.join(ROOT, "dev/public/media");
const mediaFiles = fs
  .readdirSync(MEDIA_DIRECTORY, { recursive: true })
  .filter((file) => path.extname(file));

test("the media keys in use are exactly the files in dev/public/media", () => {
  assert.deepEqual(
    listDistinctValues(({ photos, videos }) => [...photos, ...videos]),
    mediaFiles.toSorted(),
  );
});

test("no media file is empty", () => {
  for (const file of mediaFiles) {
    assert.ok(fs.statSync(path.join(MEDIA_DIRECTORY, file)).size > 0, file);
  }
});
