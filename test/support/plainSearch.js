import { countBy, orderBy } from "es-toolkit";
import { getDistance } from "geolib";
import {
  LIST_FILTERS,
  RANGE_FILTERS,
} from "../../functions/auction/searchOptions.js";

// Search as a plain filter and sort, sharing no code with the index. It takes whole words only.

const lower = (value) => (value ?? "").toLowerCase();

const kilometres = (lot, near) =>
  lot.lat === null ? null : getDistance(near, lot) / 1000;

const numberOf = (lot, field) =>
  ({ year: lot.year, price: lot.currentPrice, ...lot.specs })[field];

const isInRange = (value, { min, max } = {}) =>
  (min == null && max == null) ||
  (value != null && value >= (min ?? value) && value <= (max ?? value));

const matches = (lot, { text = "", filters = {}, near }, now) =>
  ["upcoming", "proxy", "live"].includes(lot.state) &&
  lot.endAt > now &&
  (text.match(/\w+/g) ?? []).every((word) =>
    lower(`${lot.manufacturer} ${lot.category} ${lot.city}`).includes(word),
  ) &&
  LIST_FILTERS.every(
    (field) =>
      !filters[field]?.length ||
      filters[field].map(lower).includes(lower(lot[field])),
  ) &&
  RANGE_FILTERS.every((field) =>
    isInRange(numberOf(lot, field), filters[field]),
  ) &&
  (!filters.withinKm ||
    isInRange(kilometres(lot, near), { max: filters.withinKm }));

const sortKey = (value) =>
  typeof value === "string"
    ? lower(value).replace(/\d+/g, (digits) => digits.padStart(9, "0")) || null
    : (value ?? null);

const sortedValues = (lot, { sort, near }) => {
  if (sort === "distance") return [kilometres(lot, near)];
  if (sort === "location") return [lot.region, lot.city];
  return [sort === "timeRemaining" ? lot.endAt : lot[sort]];
};

/** Every match, in order. */
export const plainSearch = (lots, query, now) => {
  const key = (at) => (lot) => sortKey(sortedValues(lot, query)[at]);
  const isBlank = (at) => (lot) => key(at)(lot) === null;
  const { direction } = query;
  return orderBy(
    lots.filter((lot) => matches(lot, query, now)),
    [
      isBlank(0),
      key(0),
      isBlank(1),
      key(1),
      (lot) => sortKey(lot.lotNumber),
      "id",
    ],
    ["asc", direction, "asc", direction, "asc", "asc"],
  );
};

/** How many lots each value of `field` would leave, by that value in lower case. */
export const plainFacet = (lots, query, now, field) => {
  const others = { ...query, filters: { ...query.filters, [field]: [] } };
  return countBy(
    lots.filter((lot) => lot[field] && matches(lot, others, now)),
    (lot) => lower(String(lot[field])),
  );
};
