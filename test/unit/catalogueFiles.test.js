import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { parse } from "csv-parse/sync";
import { stringify } from "csv-stringify/sync";
import * as fc from "fast-check";
import { ROOT } from "../../dev/emulators/environment.js";
import { readListings } from "../../scripts/operator/catalogue/readCatalogue.js";
import {
  MAX_MEGABYTES,
  MAX_ROWS,
} from "../../scripts/operator/catalogue/sheet.js";
import {
  assertRejected,
  buildCatalogue,
  parseValues,
  writeTemporaryFile,
} from "../operator/catalogues.js";

const SAMPLE_PATH = path.join(ROOT, "docs/sample-catalogue.csv");

const readContents = (contents) =>
  readListings(writeTemporaryFile(contents), "dealer");

test("the sample catalogue parses to complete listings", async () => {
  const listings = await readListings(SAMPLE_PATH, "dealer");
  assert.equal(listings.length, 4);
  assert.deepEqual(listings[0], {
    lotNumber: "0042",
    dealerId: "dealer",
    startingPrice: 48000,
    reservePrice: 112500,
    currency: "USD",
    industry: "farming",
    kind: "equipment",
    category: "Tractors",
    year: 2019,
    manufacturer: "John Deere",
    model: "8320R",
    specs: { hours: 3140, mileage: null, horsepower: 320, vin: null },
    description: "One owner, always shedded.",
    photos: ["0042/front.jpg", "0042/cab.jpg"],
    videos: ["0042/running.mp4"],
    city: "Kearney",
    region: "NE",
    country: "US",
    lat: 40.6995,
    lng: -99.0815,
  });
});

test("every spreadsheet export format of the sample gives the same listings", async () => {
  const expected = await readListings(SAMPLE_PATH, "dealer");
  const [headers, ...rows] = parse(fs.readFileSync(SAMPLE_PATH));
  const formatArbitrary = fc.record({
    columnOrder: fc.shuffledSubarray([...headers.keys()], {
      minLength: headers.length,
    }),
    formatHeader: fc.constantFrom(
      (name) => name.toUpperCase(),
      (name) => ` ${name.replace(" ", "_")} `,
    ),
    titleRows: fc.constantFrom(
      [],
      [["Spring sale; lots, prices"], []],
      [["Year", 2027, "State", "NE"]],
    ),
    emptyRows: fc.constantFrom([], [[]], [headers.map(() => "")]),
    csvOptions: fc.record({
      bom: fc.boolean(),
      quoted: fc.boolean(),
      eof: fc.boolean(),
      delimiter: fc.constantFrom(",", ";", "\t"),
      record_delimiter: fc.constantFrom("\n", "\r\n", "\r"),
    }),
  });
  await fc.assert(
    fc.asyncProperty(formatArbitrary, async (format) => {
      const table = [headers.map(format.formatHeader), ...rows].flatMap(
        (cells) => [
          format.columnOrder.map((index) => cells[index]),
          ...format.emptyRows,
        ],
      );
      const text = stringify(
        [...format.titleRows, ...table],
        format.csvOptions,
      );
      assert.deepEqual(await readContents(text), expected);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test("the error lists every problem", () => {
  assertRejected(
    buildCatalogue([{ year: "soon", currency: "EUR" }, { hours: "many" }]),
    /3 problems\. Nothing was written\.\nRow 2, year: .*\nRow 2, currency: .*\nRow 3, hours: /,
  );
});

test("row numbers match the spreadsheet's, not the file's line numbers", () => {
  const text = buildCatalogue([
    { description: "Two\nlines" },
    { year: "soon" },
  ]);
  assertRejected(`sep=,\nSpring sale\n\n${text}`, /Row 5, year: /);
});

test("lot numbers that differ only in case are duplicates", () => {
  assertRejected(
    buildCatalogue([{ "lot number": "a7" }, { "lot number": "A7" }]),
    /Row 3, lot number: A7 is a duplicate of row 2\./,
  );
});

test("an unquoted 18,500 is not a price of 18 with a reserve of 500", () => {
  assertRejected(
    buildCatalogue([{}]).replace(",1000,", ",18,500,"),
    /Row 2: has 23 cells/,
  );
});

test("a row may omit its trailing empty cells", () => {
  const text = buildCatalogue([{}]);
  assert.deepEqual(parseValues(text.replace(/,\n$/, "\n")), parseValues(text));
});

test("a truncated last row is rejected", () => {
  assertRejected(
    buildCatalogue([{}]).slice(0, -3),
    /Row 2: the file ends in the middle/,
  );
});

const buildUnquotedTsv = (...descriptions) =>
  buildCatalogue(
    descriptions.map((description) => ({ description })),
    { delimiter: "\t", quote: "" },
  );

test("an unquoted inch mark is text", () => {
  const [{ description }] = parseValues(buildUnquotedTsv('72" bucket'));
  assert.equal(description, '72" bucket');
});

test("an unclosed quote never merges rows", () => {
  for (const nextDescription of ["Fine", '72" bucket', 'Bucket 72"']) {
    const text = buildUnquotedTsv("Fine", '"As is', nextDescription);
    assertRejected(text, /Row 3: .*never closed/);
  }
});

test("a multi-line description with many commas is not mistaken for merged rows", () => {
  const description = `"As is"\n${"new part, ".repeat(30)}runs well`;
  const [values] = parseValues(buildCatalogue([{ description }]));
  assert.equal(values.description, description);
});

test("the error for a file without lots names the cause", () => {
  assertRejected("\n", /is empty/);
  assertRejected(buildCatalogue([{}], { header: false }), /no header row/);
  assertRejected(
    buildCatalogue([{}]).split("\n")[0],
    /no lots under its header/,
  );
});

test("a file that is not UTF-8 is rejected", async () => {
  const text = buildCatalogue([{ city: "Montréal" }]);
  for (const bytes of [
    Buffer.from(text, "latin1"),
    Buffer.from(`\uFEFF${text}`, "utf16le"),
  ]) {
    await assert.rejects(readContents(bytes), /not UTF-8/);
  }
});

test("a file over the size limit is rejected", async () => {
  const file = writeTemporaryFile(buildCatalogue([{}]));
  fs.truncateSync(file, MAX_MEGABYTES * 2 ** 20 + 1);
  await assert.rejects(readListings(file), /limit of 50 MB/);
});

test("a file over the row limit is rejected", () => {
  assertRejected("x\n".repeat(MAX_ROWS + 1), /limit of 100,000 rows/);
});

test("empty rows do not count towards the row limit", () => {
  const emptyRows = `${",".repeat(21)}\n`.repeat(MAX_ROWS);
  assert.equal(parseValues(buildCatalogue([{}]) + emptyRows).length, 1);
});
