import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { stringify } from "csv-stringify/sync";
import { parseCatalogue } from "../../scripts/operator/catalogue/readCatalogue.js";

/** A valid row, keyed by header. */
const DEFAULT_ROW = {
  "lot number": "1",
  industry: "farming",
  kind: "equipment",
  category: "Tractors",
  year: "2019",
  manufacturer: "John Deere",
  model: "8320R",
  hours: "3140",
  mileage: "",
  horsepower: "320",
  vin: "",
  description: "One owner, always shedded.",
  city: "Kearney",
  region: "NE",
  country: "US",
  lat: "40.6995",
  lng: "-99.0815",
  currency: "USD",
  photos: "",
  videos: "",
  "starting price": "1000",
  "reserve price": "",
};

/**
 * Returns CSV text with one row for each element of `rowOverrides`, merged over `DEFAULT_ROW` and
 * numbered from 1, without `omittedColumns`. Other options are passed to csv-stringify.
 */
export const buildCatalogue = (
  rowOverrides,
  { omittedColumns = [], ...options } = {},
) => {
  const rows = rowOverrides.map((cells, index) => ({
    ...DEFAULT_ROW,
    "lot number": index + 1,
    ...cells,
  }));
  const columns = Object.keys(rows[0]).filter(
    (name) => !omittedColumns.includes(name),
  );
  return stringify(rows, { header: true, columns, ...options });
};

export const assertRejected = (text, message) =>
  assert.throws(() => parseCatalogue(text), message);

export const parseValues = (text) =>
  parseCatalogue(text).entries.map(({ values }) => values);

const TEMPORARY_DIRECTORY = fs.mkdtempSync(
  path.join(os.tmpdir(), "hammerday-test-"),
);
process.on("exit", () => fs.rmSync(TEMPORARY_DIRECTORY, { recursive: true }));

/** Writes `contents` to a file that is deleted on process exit. Returns its path. */
export const writeTemporaryFile = (contents) => {
  const file = path.join(TEMPORARY_DIRECTORY, `${randomUUID()}.csv`);
  fs.writeFileSync(file, contents);
  return file;
};
