import { closeDate } from "../../../functions/auction/calendar.js";
import { isFinal } from "../../../functions/auction/windows.js";
import { CatalogueError } from "../catalogue/problems.js";
import { findAuction } from "../lookUps.js";
import { compareLot } from "./compareLot.js";
import { readGalleries, readReserves, readStoredLots } from "./storedLots.js";

export const hasEnded = ({ state }) => ["closing", "closed"].includes(state);

const withoutZeros = (lotNumber) => lotNumber.replace(/^0+/, "");

/** A spreadsheet that reopens a file turns 0042 into 42, which would list the machine twice. */
const lostZeros = (added, absent) => {
  const padded = new Map(
    absent.map((number) => [withoutZeros(number), number]),
  );
  return added
    .filter(({ values }) => padded.has(values.lotNumber))
    .map(({ row, values: { lotNumber } }) => ({
      row,
      column: "lot number",
      message: `this dealer already has lot ${padded.get(lotNumber)}. If the spreadsheet dropped its zeros, format the column as text. If ${lotNumber} is another machine, give it another number.`,
    }));
};

/** Gives each entry that is already in the auction its `stored` lot, secret and media. */
const withStored = async (db, auction, lots, entries) => {
  const lotIds = entries.flatMap(
    ({ values }) => lots.get(values.lotNumber)?.id ?? [],
  );
  const ifGiven = (...fields) =>
    fields.some((field) => field in entries[0].values) ? lotIds : [];
  const [secrets, galleries] = await Promise.all([
    readReserves(db, ifGiven("reservePrice")),
    readGalleries(db, auction, ifGiven("photos", "videos")),
  ]);
  return entries.map((entry) => {
    const lot = lots.get(entry.values.lotNumber);
    if (!lot) return entry;
    const media = galleries[lot.id] ?? [];
    return { ...entry, stored: { lot, secret: secrets.get(lot.id), media } };
  });
};

/**
 * Holds a dealer's catalogue against the auction, and writes nothing. Sorts its entries into
 * `added`, `updated` (with their `changes`), `unchanged` and `final`, and lists the numbers of
 * the dealer's lots that are `absent` from it. Throws if any row may not be imported.
 */
export const planImport = async (db, { endAt, dealerId, entries }) => {
  const auction = await findAuction(db, endAt);
  const plan = {
    ...{ endAt, dealerId, auction },
    ...{ added: [], updated: [], unchanged: [], final: [], absent: [] },
  };
  if (!auction) return { ...plan, added: entries };
  if (hasEnded(auction)) {
    throw new Error(
      `The auction of ${closeDate(endAt)} has closed. Nothing was written.`,
    );
  }

  const lots = await readStoredLots(db, auction);
  const problems = [];
  for (const entry of await withStored(db, auction, lots, entries)) {
    lots.delete(entry.values.lotNumber);
    if (!entry.stored) {
      plan.added.push(entry);
      continue;
    }
    const { changes, problems: found } = compareLot(entry, dealerId);
    problems.push(...found);
    if (isFinal(entry.stored.lot)) plan.final.push(entry);
    else if (changes.length === 0) plan.unchanged.push(entry);
    else plan.updated.push({ ...entry, changes });
  }
  for (const [number, lot] of lots) {
    if (lot.dealerId === dealerId && !isFinal(lot)) plan.absent.push(number);
  }

  const refusals = [...problems, ...lostZeros(plan.added, plan.absent)];
  if (refusals.length > 0) throw new CatalogueError(refusals);
  return plan;
};
