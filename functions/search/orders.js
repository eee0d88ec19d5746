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

const breakTie = (a, b) =>
  compareValues(a.lotNumber, b.lotNumber, 1) || (a.id > b.id) - (a.id < b.id);

/** One order of listings: its `name`, its `compare`, and the `fields` that this reads. */
export const orderOf = ({ sort, direction }, distanceOf) => {
  const fields = SORTED_FIELDS[sort] ?? [sort];
  const sign = direction === "asc" ? 1 : -1;
  const readers =
    sort === DISTANCE_SORT
      ? [distanceOf]
      : fields.map((field) => (listing) => listing[field]);
  return {
    name: `${sort} ${direction}`,
    fields: [...fields, "lotNumber", "id"],
    compare: (a, b) => {
      for (const read of readers) {
        const result = compareValues(read(a), read(b), sign);
        if (result) return result;
      }
      return breakTie(a, b);
    },
  };
};

/** The first `count` listings past `after`, in order, without sorting all the others. */
export const firstInOrder = (listings, { compare }, { after, count }) => {
  let best = [];
  let cutOff;
  for (const listing of listings) {
    if (cutOff && compare(listing, cutOff) > 0) continue;
    if (after && compare(listing, after) <= 0) continue;
    if (best.push(listing) < 2 * count) continue;
    best = best.sort(compare).slice(0, count);
    cutOff = best.at(-1);
  }
  return best.sort(compare).slice(0, count);
};
