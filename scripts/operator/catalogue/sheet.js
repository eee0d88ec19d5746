import fs from "node:fs";
import { CsvError, parse } from "csv-parse/sync";
import { formatNumber } from "../../../functions/auction/money.js";
import { columnHeaded } from "./columns.js";
import { CatalogueError } from "./problems.js";

export const MAX_MEGABYTES = 50;
export const MAX_ROWS = 100_000;

const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;
const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_WITHIN_ROWS = 50;
const HEADERS_TO_RECOGNISE = 2;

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

const isHeader = (cells) =>
  cells.filter(columnHeaded).length >= HEADERS_TO_RECOGNISE;

/** The delimiter that splits one of the first lines into headers. A title's commas don't count. */
const delimiterOf = (text) => {
  const lines = text.split(/\r\n?|\n/, HEADER_WITHIN_ROWS);
  return DELIMITERS.find((delimiter) =>
    lines.some((line) => isHeader(line.replaceAll('"', "").split(delimiter))),
  );
};

const unclosedQuote = (row) =>
  new CatalogueError([
    { row, message: 'a cell opens with a quote (") that is never closed.' },
  ]);

const parseRows = (text, delimiter) => {
  try {
    return parse(text, {
      delimiter,
      record_delimiter: ["\r\n", "\n", "\r"],
      relax_column_count: true,
      // Tab-separated files leave an inch mark, as in 72" bucket, unquoted.
      relax_quotes: true,
      to: MAX_ROWS + 1,
    }).map((cells, index) => ({ row: index + 1, cells }));
  } catch (error) {
    throw error instanceof CsvError ? unclosedQuote(error.records + 1) : error;
  }
};

/**
 * A file's `header` and the `rows` under it, each `{ row, cells }` and numbered as a
 * spreadsheet does: a title and an empty row count, and a cell of several lines counts once.
 */
export const parseSheet = (text) => {
  const delimiter = delimiterOf(text);
  const rows = delimiter ? parseRows(text, delimiter) : [];
  if (rows.length > MAX_ROWS) {
    throw new Error(
      `The file has more than the limit of ${formatNumber(MAX_ROWS)} rows. Split it into smaller files.`,
    );
  }
  const header = rows.find(({ cells }) => isHeader(cells));
  if (!header) {
    throw new Error(
      'The file has no header row naming its columns, such as "lot number" and "starting price". It must be saved as "CSV UTF-8": see docs/catalogue.md.',
    );
  }

  // A stray opening quote runs on to the next inch mark, and takes the rows between with it.
  const holdsRows = (cell) =>
    /^".*[\r\n]/.test(cell) &&
    cell.split(delimiter).length >= header.cells.length;
  const merged = rows.find(({ cells }) => cells.some(holdsRows));
  if (merged) throw unclosedQuote(merged.row);

  return { header, rows: rows.slice(header.row) };
};
