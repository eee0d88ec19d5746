import { chunk, groupBy, partition } from "es-toolkit/array";
import pMap from "p-map";
import { lotIdOf } from "../../../functions/catalogue/records.js";
import { readAll, readByIds } from "../reading.js";
import { lotsOfAuctions, mediaOfLotRange, mediaOfLots } from "../queries.js";

const IN_LIMIT = 30;
const QUERIES_AT_ONCE = 8;

/** An auction's lots by number, in capitals as a catalogue's are read. */
export const readStoredLots = async (db, auction) => {
  const lots = await readAll(lotsOfAuctions(db, { auctionIds: auction.ids }));
  return new Map(lots.map((lot) => [String(lot.lotNumber).toUpperCase(), lot]));
};

/** Lots' secrets, by lot id, without their bidders. */
export const readReserves = (db, lotIds) =>
  readByIds(db.collection("lotSecrets"), lotIds, ["reservePrice"]);

/**
 * Lots' media records, by lot id. Imported lots have neighbouring ids, so one range covers
 * them all. The back office's ids are scattered among every other week's.
 */
export const readGalleries = async (db, auction, lotIds) => {
  const [imported, scattered] = partition(lotIds.toSorted(), (id) =>
    id.startsWith(lotIdOf(auction, "")),
  );
  const queries = chunk(scattered, IN_LIMIT).map((ids) =>
    mediaOfLots(db, { lotIds: ids }),
  );
  if (imported.length > 0) {
    const range = { firstLotId: imported[0], lastLotId: imported.at(-1) };
    queries.push(mediaOfLotRange(db, range));
  }
  const media = await pMap(queries, readAll, { concurrency: QUERIES_AT_ONCE });
  return groupBy(media.flat(), ({ lotId }) => lotId);
};
