import { RANGE_FILTERS } from "../auction/searchOptions.js";

const isWithin = (value, min, max) =>
  value !== null && value >= min && value <= max;

/** A test of an entry for each range that is set, and for the distance. A blank is in no range. */
export const rangeTests = ({ withinKm, ...filters }, distanceOf) => {
  const tests = RANGE_FILTERS.flatMap((field) => {
    const { min, max } = filters[field] ?? {};
    if (![min, max].some(Number.isFinite)) return [];
    return field === "price"
      ? ({ lot }) => isWithin(lot.currentPrice, min, max)
      : ({ listing }) => isWithin(listing[field], min, max);
  });
  if (withinKm)
    tests.push(({ listing }) => isWithin(distanceOf(listing), 0, withinKm));
  return tests;
};
