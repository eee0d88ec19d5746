import { LIST_FILTERS, RANGE_FILTERS } from "../auction/searchOptions.js";
import { createChoices } from "./choices.js";

const NONE = -1;
const SEVERAL = -2;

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

/** Which list filter refuses these choices: its position, `NONE` or `SEVERAL`. */
const refuserOf = (choices, tallies) => {
  let refuser = NONE;
  for (let at = 0; at < tallies.length; at++) {
    if (!tallies[at].refused[choices[at]]) continue;
    if (refuser !== NONE) return SEVERAL;
    refuser = at;
  }
  return refuser;
};

/** The filters that take a list of values, and their counts. */
export const createListFilters = () => {
  const lists = LIST_FILTERS.map((field) => ({ field, ...createChoices() }));

  return {
    /** Gives the `choices` that an entry for this listing carries. */
    add: (listing) => lists.map(({ field, add }) => add(listing[field])),

    /**
     * The listings that pass, and the facets. Each facet ignores its own filter, so a lot that
     * only one filter refuses still counts in that filter's facet.
     */
    apply: (entries, filters) => {
      const tallies = lists.map((list) => list.newTally(filters[list.field]));
      const matches = [];
      for (const { choices, listing } of entries) {
        const refuser = refuserOf(choices, tallies);
        if (refuser === NONE) {
          matches.push(listing);
          for (let at = 0; at < tallies.length; at++)
            tallies[at].counts[choices[at]]++;
        } else if (refuser !== SEVERAL) {
          tallies[refuser].counts[choices[refuser]]++;
        }
      }
      const facets = Object.fromEntries(
        lists.map(({ field, facetOf }, at) => [field, facetOf(tallies[at])]),
      );
      return { matches, facets };
    },
  };
};

/** How many of the listings end at each time, soonest first. */
export const endAtFacet = (listings) => {
  const closes = [];
  for (const { endAt } of listings) {
    const close = closes.find(({ value }) => value === endAt);
    if (close) close.count++;
    else closes.push({ value: endAt, count: 1 });
  }
  return closes.sort((a, b) => a.value - b.value);
};
