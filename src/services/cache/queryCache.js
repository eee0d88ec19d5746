import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import { DAY_MS } from "../../../functions/auction/windows.js";
import { selectPersistedQueries } from "./persistedQueries.js";
import { isPrivateKey } from "./queryKeys.js";

/** Increment when the shape of cached data changes. A cache with another version is discarded. */
const CACHE_VERSION = "1";
const MAX_AGE_MS = 14 * DAY_MS;

const serializeCache = ({ clientState, ...metadata }) =>
  JSON.stringify({
    ...metadata,
    clientState: {
      mutations: [],
      queries: selectPersistedQueries(clientState.queries),
    },
  });

/** Creates the query client and its persistence options. `meta.memoryOnly` excludes a query from storage. */
export const createQueryCache = () => {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { gcTime: MAX_AGE_MS, staleTime: 60_000, retry: 1 },
      // The default `networkMode` queues offline mutations and sends them later.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "hammerday.cache",
    serialize: serializeCache,
  });

  return {
    queryClient,
    persistOptions: {
      persister,
      buster: CACHE_VERSION,
      maxAge: MAX_AGE_MS,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ state, meta }) =>
          state.data !== undefined && !meta?.memoryOnly,
      },
    },
    clearPublicQueries: () =>
      queryClient.removeQueries({
        predicate: ({ queryKey }) => !isPrivateKey(queryKey),
      }),
    clearCache: () => {
      queryClient.clear();
      return persister.removeClient();
    },
  };
};
