import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { minBy } from "es-toolkit/array";
import { useServices } from "../contexts/ServicesContext.js";
import { useSession } from "../contexts/SessionContext.js";
import {
  getAuctionsOptions,
  getDealerLotsOptions,
  getFacetOptions,
  getSoldLotsOptions,
} from "../services/lots/lotLists.js";
import { useOnChange } from "./useOnChange.js";
import { usePaginatedQuery } from "./usePaginatedQuery.js";
import { useServerTime } from "./useServerTime.js";

/** Returns a query whose data is `{ total, facets }` for `search`. */
export const useFacets = (search) =>
  useQuery({
    ...getFacetOptions(useServices(), search),
    placeholderData: keepPreviousData,
  });

/** Returns the `facetsQuery` over all lots, and `nextAuction`, `{ endAt, lotCount }`, if there is one. */
export const useCatalogueSummary = () => {
  const facetsQuery = useFacets({});
  const endTimeFacet = facetsQuery.data?.facets.endAt ?? [];
  const nextEntry = useServerTime((now) =>
    minBy(
      endTimeFacet.filter(({ value }) => value > now),
      ({ value }) => value,
    ),
  );
  useOnChange(nextEntry?.value, (previousEndAt) => {
    if (previousEndAt) facetsQuery.refetch();
  });
  return {
    facetsQuery,
    nextAuction: nextEntry && {
      endAt: nextEntry.value,
      lotCount: nextEntry.count,
    },
  };
};

/** Returns recent and future auctions, latest first. */
export const useAuctions = () => useQuery(getAuctionsOptions(useServices()));

export const useSoldLots = (filters) =>
  usePaginatedQuery(getSoldLotsOptions(useServices(), filters));

export const useDealerLots = (filters) =>
  usePaginatedQuery(getDealerLotsOptions(useServices(), useSession(), filters));
