import { searchSchema } from "../../functions/search/input.js";
import { createLotIndex } from "../../functions/search/lotIndex.js";

export const NOW = Date.UTC(2027, 0, 12);

/** An index of open lots that have only the given fields, searched as a request would be. */
export const indexOf = (lots) => {
  const index = createLotIndex();
  const put = (fields) =>
    index.put({ state: "live", endAt: NOW + 1, currentPrice: 100, ...fields });
  lots.forEach((fields, at) => put({ id: `lot-${at}`, ...fields }));
  return {
    put,
    search: (query = {}) => index.search(searchSchema.parse(query), NOW),
  };
};
