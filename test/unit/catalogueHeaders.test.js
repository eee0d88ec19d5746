import assert from "node:assert/strict";
import { test } from "node:test";
import { parseCatalogue } from "../../scripts/operator/catalogue/readCatalogue.js";
import {
  assertRejected,
  buildCatalogue,
  parseValues,
} from "../operator/catalogues.js";

test("a missing required column is named", () => {
  assertRejected(
    buildCatalogue([{}], { omittedColumns: ["city"] }),
    /Row 1, city: this column is missing/,
  );
});

test("a duplicate column is named", () => {
  assertRejected(
    buildCatalogue([{ Reserve: "5000" }]),
    /Row 1, reserve price: two columns/,
  );
});

test("an omitted optional column gives no field, but an empty cell gives null", () => {
  const [values] = parseValues(
    buildCatalogue([{}], { omittedColumns: ["reserve price"] }),
  );
  assert.equal("reservePrice" in values, false);
  assert.equal(values.vin, null);
});

test("an unknown column is ignored when no known column is missing", () => {
  const { ignored } = parseCatalogue(buildCatalogue([{ Notes: "Wash it" }]));
  assert.deepEqual(ignored, ["Notes"]);
});

test("an unknown column is rejected when it may be a misspelled header", () => {
  assertRejected(
    buildCatalogue([{}]).replace("reserve price", "resrve price"),
    /Row 1, "resrve price": no column has this name.*lacks "reserve price"/,
  );
});

test("a value under an empty header is rejected", () => {
  assertRejected(
    buildCatalogue([{ "reserve price": "5000" }]).replace("reserve price", ""),
    /Row 2: "5000" is in a column that has no header/,
  );
});

test("kilometres in a header are rejected", () => {
  const text = buildCatalogue([{ mileage: "120000" }]);
  for (const header of ["Mileage (km)", "mileage_km", "Kilometers"]) {
    assertRejected(text.replace("mileage", header), /Row 1, .*in kilometres/);
  }
});

test("kilometres in a title row are rejected", () => {
  const text = buildCatalogue([{ mileage: "120000" }]);
  assertRejected(`Odometers in km\n${text}`, /Row 1: .*kilometres/);
});

test("kilometres in a unit column are rejected", () => {
  assertRejected(
    buildCatalogue([{ mileage: "120000", unit: "KM" }]),
    /Row 2, mileage: .*kilometres/,
  );
});

test("a lot above the header row is rejected, not skipped as a title", () => {
  const [header, firstRow, secondRow] = buildCatalogue([{}, {}]).split("\n");
  assertRejected(
    [firstRow, header, secondRow].join("\n"),
    /Row 1: this lot is above the header/,
  );
});

test("a repeated header row is skipped", () => {
  const [header, firstRow, secondRow] = buildCatalogue([{}, {}]).split("\n");
  const text = [header, firstRow, header, secondRow].join("\n");
  assert.equal(parseValues(text).length, 2);
});

test("a row of column numbers above the header is skipped as a title", () => {
  const text = buildCatalogue([{}]);
  const columnNumbers = Array.from({ length: 22 }, (_, index) => index + 1);
  assert.deepEqual(parseValues(`${columnNumbers}\n${text}`), parseValues(text));
});
