import * as z from "zod";
import { Refusal, idSchema } from "../platform/callable.js";
import { readDocument } from "../platform/documents.js";
import { readCandidates } from "./candidates.js";
import { compareSales } from "./compareSales.js";

export const similarSalesSchema = z.object(
  { lotId: idSchema("lotId") },
  "similarSales takes a lotId",
);

/** What machines like this lot sold for in past auctions. */
export const similarSales = async (db, lotId) => {
  const lot = readDocument(await db.doc(`lots/${lotId}`).get());
  if (!lot) throw new Refusal({ reason: "no-lot", message: "No such lot" });
  return compareSales(lot, await readCandidates(db, lot));
};
