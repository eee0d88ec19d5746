import { capitalize, uniq, uniqBy } from "es-toolkit";
import { readDocument } from "../platform/documents.js";
import { wordsOf } from "../search/text/words.js";
import {
  salesInCategory,
  salesOfManufacturer,
  salesOfModel,
} from "./queries.js";

/** One look-up reads no more sales than this, however many there are. */
export const SALES_READ = 60;

/** Firestore matches exactly, and catalogues write JLG and Jlg, or GS-1930 and GS1930. */
const spellingsOf = (name) => {
  const pieces = wordsOf(name).flat();
  const forms = [name, ...["", " ", "-"].map((gap) => pieces.join(gap))];
  return uniq(
    forms.flatMap((form) => [
      form,
      form.toUpperCase(),
      form.replace(/\p{L}+/gu, (word) => capitalize(word)),
    ]),
  );
};

/**
 * The newest sales in a lot's category and currency: of its model, then of its manufacturer,
 * then of any. What one query leaves of its share goes to the next.
 */
export const readCandidates = async (db, lot) => {
  const wanted = {
    currency: lot.currency,
    category: lot.category ?? "",
    models: spellingsOf(String(lot.model ?? "")),
    manufacturers: spellingsOf(lot.manufacturer ?? ""),
  };
  const sales = [];
  for (const [queryOf, share] of [
    [salesOfModel, 0.5],
    [salesOfManufacturer, 0.75],
    [salesInCategory, 1],
  ]) {
    const limit = share * SALES_READ - sales.length;
    const { docs } = await queryOf(db, wanted).limit(limit).get();
    sales.push(...docs.map(readDocument));
  }
  return uniqBy(sales, ({ id }) => id);
};
