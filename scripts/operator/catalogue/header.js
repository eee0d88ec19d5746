import { quote } from "../wording.js";
import { COLUMNS, columnHeaded } from "./columns.js";
import { KILOMETRES } from "./numberCells.js";
import { CatalogueError } from "./problems.js";

// Most catalogues lack these, so their absence does not suggest a misspelt header.
const SELDOM_GIVEN = ["vin", "photos", "videos"];

/**
 * The `columns` that a header row names, each with its `place`, and the `unknown` headers,
 * which are passed over only when none of them can be a missing column misspelt.
 */
export const readHeader = ({ row, cells }) => {
  const problems = [];
  const refuse = (column, message) => problems.push({ row, column, message });
  const named = cells.map(columnHeaded);

  const missing = COLUMNS.filter((column) => !named.includes(column));
  for (const { name, required } of missing) {
    if (required) refuse(name, "this column is missing.");
  }
  named.forEach((column, place) => {
    if (column && named.indexOf(column) !== place) {
      refuse(column.name, "two columns have this name.");
    }
  });

  const suspects = missing
    .filter(({ field }) => !SELDOM_GIVEN.includes(field))
    .map(({ name }) => quote(name));
  const unknown = cells.filter((cell, place) => cell.trim() && !named[place]);
  for (const header of unknown) {
    if (KILOMETRES.test(header)) {
      refuse(
        quote(header),
        'this column is in kilometres. Convert it to miles, under the header "mileage".',
      );
    } else if (suspects.length > 0) {
      refuse(
        quote(header),
        `no column has this name. Rename it or delete it. The file lacks ${suspects.join(", ")}.`,
      );
    }
  }
  if (problems.length > 0) throw new CatalogueError(problems);

  const columns = COLUMNS.filter((column) => named.includes(column)).map(
    (column) => ({ ...column, place: named.indexOf(column) }),
  );
  return { columns, unknown };
};
