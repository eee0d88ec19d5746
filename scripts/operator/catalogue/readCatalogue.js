import { listingOf } from "./columns.js";
import { readHeader } from "./header.js";
import { KILOMETRES } from "./numberCells.js";
import { CatalogueError } from "./problems.js";
import { readRow } from "./row.js";
import { parseSheet, readText } from "./sheet.js";

/** Returns why the `cells` of a row above the header cannot be skipped as a title, or null. */
const findTitleProblem = (cells, layout, hasMileage) => {
  const { values } = readRow(cells, layout);
  if (values.currency && values.startingPrice) {
    return "this lot is above the header row. Move the header to the top.";
  }
  return hasMileage && cells.some((cell) => KILOMETRES.test(cell))
    ? "this title speaks of kilometres. Check that every mileage is in miles, then delete it."
    : null;
};

/**
 * Checks a whole catalogue. Returns its `entries`, each `{ row, values }` with a value for each
 * column that the file has, and the headers that it `ignored`. Throws if anything is wrong.
 */
export const parseCatalogue = (text) => {
  const { titles, header, rows } = parseSheet(text);
  const layout = { headers: header.cells, ...readHeader(header) };
  const entries = [];
  const problems = [];
  const firstRows = new Map();

  for (const { row, cells } of rows) {
    // Sheets that were pasted together repeat their header.
    if (cells.every((cell, index) => cell === header.cells[index])) continue;

    const { values, problems: found } = readRow(cells, layout);
    const { lotNumber } = values;
    if (firstRows.has(lotNumber)) {
      found.push({
        column: "lot number",
        message: `${lotNumber} is a duplicate of row ${firstRows.get(lotNumber)}.`,
      });
    } else if (lotNumber) {
      firstRows.set(lotNumber, row);
    }
    problems.push(...found.map((problem) => ({ row, ...problem })));
    entries.push({ row, values });
  }

  const hasMileage = entries.some(({ values }) => values.mileage);
  for (const { row, cells } of titles) {
    const message = findTitleProblem(cells, layout, hasMileage);
    if (message) problems.push({ row, message });
  }

  if (problems.length > 0) throw new CatalogueError(problems);
  if (entries.length === 0) {
    throw new Error("The file has no lots under its header.");
  }
  return { entries, ignored: layout.unknown };
};

export const readCatalogue = async (file) =>
  parseCatalogue(await readText(file));

/** A catalogue file as the listings that `newLotRecords` takes. */
export const readListings = async (file, dealerId) => {
  const { entries } = await readCatalogue(file);
  return entries.map(({ values }) => listingOf(values, dealerId));
};
