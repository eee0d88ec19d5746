import { isEqual } from "es-toolkit/predicate";
import { isFinal } from "../../../functions/auction/windows.js";
import { COLUMNS } from "../catalogue/columns.js";

// What a bidder relied on: the price terms, and which machine it is and where.
const FIXED_BY_A_BID = new Set([
  ...["currency", "startingPrice", "reservePrice"],
  ...["year", "manufacturer", "model", "hours", "mileage", "vin"],
  ...["city", "region", "country", "lat", "lng"],
]);

const keysOf = (media, type) =>
  media
    .filter((item) => item.type === type)
    .sort((a, b) => a.order - b.order)
    .map(({ key }) => key);

/** Media records as a catalogue gives them. */
export const galleryOf = (media) => ({
  photos: keysOf(media, "photo"),
  videos: keysOf(media, "video"),
});

/** The back office may leave a blank out, or store it as null or as empty text. */
const same = (a, b) => isEqual(a ?? "", b ?? "");

const show = (value) => (same(value, "") ? "blank" : JSON.stringify(value));

export const describeChange = ({ from, to }) =>
  `from ${show(from)} to ${show(to)}`;

const changesOf = (values, { lot, secret, media }) => {
  const stored = Object.assign({}, lot, lot.specs, galleryOf(media), {
    lotNumber: values.lotNumber,
    reservePrice: secret?.reservePrice,
  });
  return COLUMNS.filter(
    ({ field }) => field in values && !same(values[field], stored[field]),
  ).map(({ field, name }) => ({
    field,
    column: name,
    from: stored[field],
    to: values[field],
  }));
};

/**
 * What a row would do to its `stored` lot, `{ lot, secret, media }`: the `changes`, and the
 * `problems` that forbid them. A column that the file lacks changes nothing, and neither does
 * the row of a lot that is withdrawn or settled.
 */
export const compareLot = ({ row, values, stored }, dealerId) => {
  const { lot } = stored;
  if (lot.dealerId !== dealerId) {
    const message = `lot ${lot.lotNumber} belongs to another dealer, ${lot.dealerId}.`;
    return { changes: [], problems: [{ row, column: "lot number", message }] };
  }
  const changes = isFinal(lot) ? [] : changesOf(values, stored);
  const problems = changes
    .filter(({ field }) => lot.bidCount > 0 && FIXED_BY_A_BID.has(field))
    .map((change) => ({
      row,
      column: change.column,
      message: `lot ${lot.lotNumber} has bids, so this cannot change ${describeChange(change)}.`,
    }));
  return { changes, problems };
};
