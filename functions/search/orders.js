import { DISTANCE_SORT } from "../auction/searchOptions.js";

const SORTED_FIELDS = {
  location: ["region", "city"],
  timeRemaining: ["endAt"],
  [DISTANCE_SORT]: ["lat", "lng"],
};

const naturally = new Intl.Collator("en", {
  numeric: true,
  sensitivity: "base",
}).compare;

/** Blanks come last whichever way `sign` turns the rest. */
const compareValues = (a, b, sign) => {
  if (a === b) return 0;
  if (a === null || b === null) return a === null ? 1 : -1;
  return sign * (typeof a === "number" ? a - b : naturally(a, b));
};

const byLotNumber = (a, b, sign = 1) =>
  compareValues(a.listing.lotNumber, b.listing.lotNumber, sign);

/** Most comparisons come down to lot numbers, so each entry carries its number's `rank`, from 1. */
export const rankLotNumbers = (entries) =>
  entries
    .filter(({ listing }) => listing.lotNumber !== null)
    .sort(byLotNumber)
    .forEach((entry, at, sorted) => {
      const isRepeat = at > 0 && byLotNumber(sorted[at - 1], entry) === 0;
      entry.rank = isRepeat ? sorted[at - 1].rank : at + 1;
    });

const byRank = (a, b, sign) =>
  a.rank && b.rank ? sign * (a.rank - b.rank) : byLotNumber(a, b, sign);

const byId = ({ listing: a }, { listing: b }) => (a.id > b.id) - (a.id < b.id);

const by = (read) => (a, b, sign) =>
  compareValues(read(a.listing), read(b.listing), sign);

const byField = (field) =>
  field === "lotNumber" ? byRank : by((listing) => listing[field]);

/** One order of entries: its `name`, its `compare`, and the `fields` of a listing that decide it. */
export const orderOf = ({ sort, direction }, distanceOf) => {
  const fields = SORTED_FIELDS[sort] ?? [sort];
  const sign = direction === "asc" ? 1 : -1;
  const [first, second] =
    sort === DISTANCE_SORT ? [by(distanceOf)] : fields.map(byField);
  return {
    name: `${sort} ${direction}`,
    fields: [...fields, "lotNumber", "id"],
    compare: (a, b) =>
      first(a, b, sign) ||
      second?.(a, b, sign) ||
      byRank(a, b, 1) ||
      byId(a, b),
  };
};
