import { sortBy, uniq } from "es-toolkit";
import { readLotNumber } from "../auction/lots.js";
import { readDocument } from "../platform/documents.js";
import { lotsNumbered } from "./queries.js";

/** Four letters have 16 spellings, and a query takes 30. */
const MAX_MIXED_CASES = 16;

/** The import stores capitals, but the back office may not, and Firestore matches exactly. */
const casesOf = (number) => {
  const mixed = [...number].reduce(
    (starts, letter) =>
      uniq(
        [letter.toLowerCase(), letter].flatMap((next) =>
          starts.map((start) => start + next),
        ),
      ).slice(0, MAX_MIXED_CASES),
    [""],
  );
  return uniq([number, ...mixed]);
};

/**
 * The lot that a typed number means: the next to close, which is open before it is upcoming,
 * or else the latest closed. A withdrawn lot comes last.
 */
export const findLot = async (db, typed, now) => {
  const number = readLotNumber(typed.toWellFormed());
  if (!number) return null;
  const { docs } = await lotsNumbered(db, {
    lotNumbers: casesOf(number),
  }).get();
  const [lot = null] = sortBy(docs.map(readDocument), [
    ({ state }) => state === "withdrawn",
    ({ endAt }) => endAt <= now,
    ({ endAt }) => Math.abs(endAt - now),
  ]);
  return lot;
};
