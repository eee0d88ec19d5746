import { hashKey, keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { DEFAULT_ORDER, NEAREST_ORDER } from "../constants/sortOrders.js";
import { useServices } from "../contexts/ServicesContext.js";
import { getSearchOptions } from "../services/lots/lotLists.js";
import { setFilter } from "../utils/filters.js";
import { usePaginatedQuery } from "./usePaginatedQuery.js";
import { usePosition } from "./usePosition.js";

/**
 * Returns the `searchLots` input for `search`. The position is added only for a distance sort or
 * filter. Without a position, that sort and filter are removed.
 */
export const useSearchRequest = (search) => {
  const position = usePosition();
  const isSortedByDistance = search.sort === NEAREST_ORDER.sort;
  if (!isSortedByDistance && !search.filters.withinKm) return search;
  if (position) return { ...search, near: position };
  return {
    ...search,
    ...(isSortedByDistance && DEFAULT_ORDER),
    filters: setFilter(search.filters, "withinKm", undefined),
  };
};

/** Holds the Results screen's search state. `searchHash` changes whenever the user changes the search. */
export const useSearch = (initialFilters) => {
  const [criteria, setCriteria] = useState({
    text: "",
    filters: initialFilters,
    ...DEFAULT_ORDER,
  });
  const search = useSearchRequest(criteria);
  const resultsQuery = usePaginatedQuery({
    ...getSearchOptions(useServices(), search),
    placeholderData: keepPreviousData,
  });
  const updateSearch = (changes) =>
    setCriteria((current) => ({ ...current, ...changes }));
  return {
    search,
    searchHash: hashKey([criteria]),
    updateSearch,
    resultsQuery,
  };
};
