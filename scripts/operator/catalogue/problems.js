import { countOf } from "../wording.js";

/** One line for each `{ row, column, message }`, in the file's order. `column` is optional. */
export const listProblems = (problems) =>
  problems
    .toSorted((a, b) => a.row - b.row)
    .map(
      ({ row, column, message }) =>
        `Row ${row}${column ? `, ${column}` : ""}: ${message}`,
    )
    .join("\n");

/** Refuses a whole file, naming every problem in it. */
export class CatalogueError extends Error {
  constructor(problems) {
    super(
      `The file has ${countOf(problems.length, "problem")}. Nothing was written.\n${listProblems(problems)}`,
    );
    this.problems = problems;
  }
}

/** What a cell's reader returns in place of a value. The message follows the cell's text. */
export class BadCell {
  constructor(message) {
    this.message = message;
  }
}
