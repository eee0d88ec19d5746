import fs from "node:fs";
import { CsvError, parse } from "csv-parse/sync";
import { maxBy } from "es-toolkit/array";
import {
  CURRENCY_SIGNS,
  formatNumber,
} from "../../../functions/auction/money.js";
import { columnHeaded } from "./columns.js";
import { CatalogueError } from "./problems.js";

export const MAX_MEGABYTES = 50;
export const MAX_ROWS = 100_000;

const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;
const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_WITHIN_ROWS = 50;
const HEADER_WITHIN_CHARACTERS = 100_000;
const HEADERS_TO_RECOGNISE = 2;
const SPREADSHEET_ROWS = 2 ** 20;

/** A file's text, without its byte-order mark. */
export const readText = async (file) => {
  const chunks = await fs
    .createReadStream(file, { end: MAX_BYTES })
    .toArray()
    .catch((error) => {
      throw new Error(`Cannot read ${file} (${error.message}).`);
    });
  const bytes = Buffer.concat(chunks);
  if (bytes.length > MAX_BYTES) {
    throw new Error(
      `${file} is larger than the limit of ${MAX_MEGABYTES} MB. Split it into smaller files.`,
    );
  }
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new Error(
      `${file} is not UTF-8 text. Save it from the spreadsheet as "CSV UTF-8".`,
    );
  }
};

/** How many different columns these cells name. */
const headerCount = (cells) =>
  new Set(cells.map(columnHeaded).filter(Boolean)).size;

/** The delimiter that splits one of the first lines into the most headers. */
const delimiterOf = (text) => {
  const lines = text
    .slice(0, HEADER_WITHIN_CHARACTERS)
    .replaceAll('"', "")
    .split(/[\r\n]+/, HEADER_WITHIN_ROWS);
  return maxBy(DELIMITERS, (delimiter) =>
    Math.max(...lines.map((line) => headerCount(line.split(delimiter)))),
  );
};

const refuseRow = (row, message) => new CatalogueError([{ row, message }]);

const UNCLOSED = 'a cell opens with a quote (") that is never closed.';

/**
 * Whether `cell` contains rows that an unclosed quote merged, up to the next inch mark. Unlike a
 * multi-line description, merged rows have a currency code between two delimiters.
 */
const containsMergedRows = (cell, delimiter, columnCount) => {
  if (!/[\r\n]/.test(cell)) return false;
  const parts = cell.replace(/[\r\n]+/g, delimiter).split(delimiter);
  return (
    parts.length >= columnCount &&
    parts.some((part) => part.trim().toUpperCase() in CURRENCY_SIGNS)
  );
};

/** The rows that hold anything. A spreadsheet may save a million empty ones after them. */
const parseRows = (text, delimiter) => {
  let filled = 0;
  const keepFilled = (cells, { records: row }) => {
    const isFilled = cells.some((cell) => cell.trim());
    if (row > SPREADSHEET_ROWS || (isFilled && ++filled > MAX_ROWS)) {
      throw new Error(
        `The file has more than the limit of ${formatNumber(MAX_ROWS)} rows. Split it into smaller files.`,
      );
    }
    return isFilled ? { row, cells } : null;
  };
  try {
    return parse(text, {
      delimiter,
      record_delimiter: ["\r\n", "\n", "\r"],
      ltrim: true,
      relax_column_count: true,
      // Tab-separated files leave an inch mark, as in 72" bucket, unquoted.
      relax_quotes: true,
      on_record: keepFilled,
    });
  } catch (error) {
    throw error instanceof CsvError
      ? refuseRow(error.records + 1, UNCLOSED)
      : error;
  }
};

/**
 * A file's `header`, the `titles` above it and the `rows` under it. Each is `{ row, cells }`,
 * numbered as a spreadsheet does: an empty row counts, and a cell of several lines counts once.
 */
export const parseSheet = (text) => {
  const delimiter = delimiterOf(text);
  // A spreadsheet shows no row for a first line such as "sep=;".
  const rows = parseRows(text.replace(/^sep=.\r?\n/i, ""), delimiter);
  const header = maxBy(rows.slice(0, HEADER_WITHIN_ROWS), ({ cells }) =>
    headerCount(cells),
  );
  if (!header || headerCount(header.cells) < HEADERS_TO_RECOGNISE) {
    throw new Error(
      `The file ${header ? "has no header row" : "is empty"}. It must be saved as "CSV UTF-8", with columns such as "lot number" and "starting price": see docs/catalogue.md.`,
    );
  }
  const columnCount = header.cells.length;

  const mergedRow = rows.find(({ cells }) =>
    cells.some((cell) => containsMergedRows(cell, delimiter, columnCount)),
  );
  if (mergedRow) throw refuseRow(mergedRow.row, UNCLOSED);

  const last = rows.at(-1);
  if (
    last.cells.length < columnCount &&
    !/[\r\n]/.test(text.slice(text.trimEnd().length))
  ) {
    throw refuseRow(last.row, "the file ends in the middle of this row.");
  }

  const headerIndex = rows.indexOf(header);
  return {
    titles: rows.slice(0, headerIndex),
    header,
    rows: rows.slice(headerIndex + 1),
  };
};
