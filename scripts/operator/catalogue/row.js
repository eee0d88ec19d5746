import { liesIn } from "../../../functions/auction/places.js";
import { quote } from "../wording.js";
import { BadCell } from "./problems.js";

const BLANK = /^(|[-–—]+|n\/?a|none|null)$/i;
const INVISIBLE = /[\u200B\u200E\u200F\u2060\uFEFF]/g;
const KILOMETRE_UNIT = /^\s*(kms?|kilomet(re|er)s)\s*$/i;

// What a spreadsheet leaves in a cell of any column when it has lost the value.
const SPOILT = [
  [/^#(N\/A|[A-Z/0]+[!?]|#+)$/, "is a spreadsheet's error, not a value."],
  [
    /^-?\d([.,]\d+)?E\+\d+$/,
    "is in exponent form, which drops digits. Format the column as text and type it again.",
  ],
  [
    /[^\P{Cc}\t\r\n]|\uFFFD|[ÂÃ][\u00A0-\u00BF]|â€/u,
    "has a control character, or one damaged by not being read as UTF-8. Type it again.",
  ],
];

const readCell = ({ read, required, blank }, text, values) => {
  if (BLANK.test(text)) {
    return required ? new BadCell("must be filled in.") : blank;
  }
  const spoilt = SPOILT.find(([sign]) => sign.test(text));
  return spoilt ? new BadCell(spoilt[1]) : read(text, values);
};

const positionProblem = ({ country, lat, lng }) => {
  if ([country, lat, lng].includes(undefined)) return null;
  if (liesIn(country, lat, lng)) return null;
  const outside = `${lat}, ${lng} is not in ${country}.`;
  if (liesIn(country, lat, -lng)) {
    return { column: "lng", message: `${outside} Is a minus sign missing?` };
  }
  return {
    column: "lat and lng",
    message: liesIn(country, lng, lat)
      ? `${outside} Are they swapped?`
      : outside,
  };
};

/** Why a row's cells cannot be matched to the headers, or null. */
const shapeProblem = (cells, headers) => {
  if (cells.length > headers.length) {
    return {
      message: `has ${cells.length} cells, but the header has ${headers.length}. Put quotes around a value such as "18,500".`,
    };
  }
  const stray = cells.find(
    (cell, place) => !headers[place].trim() && cell.trim(),
  );
  return stray
    ? { message: `${quote(stray)} is in a column that has no header.` }
    : null;
};

/** A row's `values`, by field, and its `problems`, each `{ column, message }`. */
export const readRow = (cells, { headers, columns, unknown }) => {
  const misshapen = shapeProblem(cells, headers);
  if (misshapen) return { values: {}, problems: [misshapen] };

  const values = {};
  const problems = [];
  for (const column of columns) {
    const cell = cells[column.place] ?? "";
    const text = cell.replace(INVISIBLE, "").trim().normalize();
    const value = readCell(column, text, values);
    if (value instanceof BadCell) {
      const message = `${text ? quote(text) : "this cell"} ${value.message}`;
      problems.push({ column: column.name, message });
    } else {
      values[column.field] = value;
    }
  }

  const misplaced = positionProblem(values);
  if (misplaced) problems.push(misplaced);

  const unitHeader = unknown.find((header) =>
    KILOMETRE_UNIT.test(cells[headers.indexOf(header)]),
  );
  if (unitHeader && values.mileage) {
    problems.push({
      column: "mileage",
      message: `${quote(unitHeader)} says that it is in kilometres. Give it in miles.`,
    });
  }
  // An object that grew key by key is stored as a hash table, several times the size of this copy.
  return { values: Object.fromEntries(Object.entries(values)), problems };
};
