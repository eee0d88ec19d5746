/** Applies one search's list filters to the entries that it is shown, and counts the facets. */
export const createFacetCounter = (listFilters, filters) => {
  const tallies = listFilters.map(({ newTally }) => newTally(filters));
  const filtering = tallies.filter(({ field }) => filters[field]);
  const closes = new Map();

  /**
   * Whether the entry passes. Each facet ignores its own filter, so a lot that just one filter
   * refuses still counts in that filter's facet.
   */
  const admit = ({ slot, listing: { endAt } }) => {
    let refuser;
    for (const tally of filtering) {
      if (!tally.refuses(slot)) continue;
      if (refuser) return false;
      refuser = tally;
    }
    if (refuser) {
      refuser.count(slot);
      return false;
    }
    for (const tally of tallies) tally.count(slot);
    const close = closes.get(endAt);
    if (close) close.count++;
    else closes.set(endAt, { value: endAt, count: 1 });
    return true;
  };

  const facets = () => ({
    ...Object.fromEntries(tallies.map(({ field, facet }) => [field, facet()])),
    endAt: [...closes.values()].sort((a, b) => a.value - b.value),
  });

  return { admit, facets };
};
