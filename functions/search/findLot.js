import { capitalize, sortBy, uniq } from "es-toolkit";
import { readLotNumber } from "../auction/lots.js";
import { lotPhaseAt } from "../auction/windows.js";
import { readDocument } from "../platform/documents.js";
import { lotsNumbered } from "./queries.js";

const PREFERENCE = {
  live: 0,
  proxy: 0,
  upcoming: 0,
  closing: 1,
  sold: 1,
  unsold: 1,
  withdrawn: 2,
};

/** The lot that a typed number means: the next to close, or else the latest closed. */
export const findLot = async (db, typed, now) => {
  const number = readLotNumber(typed);
  if (!number) return null;
  const lotNumbers = uniq([number, number.toLowerCase(), capitalize(number)]);
  const { docs } = await lotsNumbered(db, { lotNumbers }).get();
  const [lot = null] = sortBy(docs.map(readDocument), [
    (lot) => PREFERENCE[lotPhaseAt(lot, now)],
    (lot) => lot.endAt <= now,
    (lot) => Math.abs(lot.endAt - now),
  ]);
  return lot;
};
