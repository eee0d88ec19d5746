import { closeDate } from "../../functions/auction/calendar.js";
import { newLotRecords } from "../../functions/catalogue/records.js";
import { setRecordGroups } from "../../functions/platform/batches.js";

/** Stores listings as public lots that sold at `endAt` for their starting price. */
export const addPastSales = (db, endAt, listings) => {
  const auction = { id: closeDate(endAt), endAt };
  return setRecordGroups(
    db,
    listings.map((listing) => {
      const [lot] = newLotRecords(auction, listing);
      return [{ ...lot, data: { ...lot.data, state: "sold" } }];
    }),
  );
};
