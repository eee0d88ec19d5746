import { INDUSTRIES, KINDS } from "../../../functions/auction/lots.js";
import { CURRENCY_SIGNS } from "../../../functions/auction/money.js";
import * as number from "./numberCells.js";
import * as text from "./textCells.js";

const required = (field, headers, read) => ({
  field,
  name: headers[0],
  headers,
  read,
  required: true,
});

const optional = (field, headers, read, blank = null) => ({
  ...required(field, headers, read),
  required: false,
  blank,
});

/**
 * A catalogue's columns: the `field` that each fills, the `headers` that it goes by, and how to
 * `read` a cell. They are read in this order, so a reader may use the fields above it.
 */
export const COLUMNS = [
  required("lotNumber", ["lot number", "lot", "lot no"], text.lotNumber),
  required("industry", ["industry"], text.oneOf(INDUSTRIES)),
  required("kind", ["kind"], text.oneOf(KINDS)),
  required("category", ["category"], text.line(80)),
  optional("year", ["year"], number.year),
  optional("manufacturer", ["manufacturer", "make"], text.line(80)),
  optional("model", ["model"], text.code(text.line(120))),
  optional("hours", ["hours", "hrs"], number.hours),
  optional(
    "mileage",
    ["mileage", "miles", "mileage (mi)", "mileage (miles)"],
    number.mileage,
  ),
  optional("horsepower", ["horsepower", "hp"], number.horsepower),
  optional("vin", ["vin", "vin number"], text.code(text.line(40))),
  optional("description", ["description"], text.paragraphs(5000), ""),
  required("city", ["city"], text.line(80)),
  required("country", ["country"], text.country),
  required(
    "region",
    ["region", "state", "province", "state/province"],
    text.region,
  ),
  required("lat", ["lat", "latitude"], number.degrees("N", "S")),
  required(
    "lng",
    ["lng", "longitude", "lon", "long"],
    number.degrees("E", "W"),
  ),
  required("currency", ["currency"], text.oneOf(Object.keys(CURRENCY_SIGNS))),
  required(
    "startingPrice",
    ["starting price", "start price", "starting bid", "opening bid"],
    number.price,
  ),
  optional("reservePrice", ["reserve price", "reserve"], number.reserve),
  optional("photos", ["photos", "photo"], text.mediaKeys(100), []),
  optional("videos", ["videos", "video"], text.mediaKeys(10), []),
];

const plain = (header) => header.toLowerCase().replace(/[\s_.:#*$()/-]/g, "");

const BY_HEADER = new Map(
  COLUMNS.flatMap((column) =>
    column.headers.map((header) => [plain(header), column]),
  ),
);

/** The column that a header names, whatever its case and punctuation, or undefined. */
export const columnHeaded = (header) => BY_HEADER.get(plain(header));

export const SPEC_FIELDS = ["hours", "mileage", "horsepower", "vin"];

/** A row's values as the listing of a new lot. A column that the file lacks is blank. */
export const listingOf = (values, dealerId) => {
  const listing = { dealerId, specs: {} };
  for (const { field, blank } of COLUMNS) {
    const holder = SPEC_FIELDS.includes(field) ? listing.specs : listing;
    holder[field] = values[field] ?? blank;
  }
  return listing;
};
