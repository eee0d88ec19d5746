import {
  hashKey,
  keepPreviousData,
  skipToken,
  useQuery,
} from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";
import { useServices } from "../contexts/ServicesContext.js";

const EMPTY_QUERY_KEY = ["none"];

/**
 * Returns `{ data, isError }`: the cached data first, then each Firestore snapshot. A falsy
 * `subscription` has no data. `isLive: false` reads only the cache, and `delayMs` defers the listener.
 */
export const useSubscription = (
  subscription,
  { isLive = true, delayMs = 0, ...queryOptions } = {},
) => {
  const { subscriptionManager } = useServices();
  const queryKey = subscription ? subscription.queryKey : EMPTY_QUERY_KEY;
  const keyHash = hashKey(queryKey);
  const shouldSubscribe = Boolean(subscription) && isLive;
  const subscribe = useEffectEvent(() =>
    subscriptionManager.subscribe(subscription),
  );

  useEffect(() => {
    if (!shouldSubscribe) return;
    let unsubscribe;
    const timer = setTimeout(() => {
      unsubscribe = subscribe();
    }, delayMs);
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
    };
  }, [keyHash, shouldSubscribe, delayMs]);

  const { data } = useQuery({ queryKey, queryFn: skipToken, ...queryOptions });
  const isError = useStore(
    subscriptionManager.unhealthyStore,
    (statuses) => statuses[keyHash] === "failed",
  );
  return { data, isError };
};

/** Subscribes to `getSubscription(count)`. `loadMore` doubles `count`, which keeps total reads linear. */
export const usePaginatedSubscription = (getSubscription, initialCount) => {
  const [count, setCount] = useState(initialCount);
  const subscription = getSubscription(count);
  const query = useSubscription(subscription, {
    placeholderData:
      subscription && count > initialCount ? keepPreviousData : undefined,
  });
  const loadMore = () => {
    if (query.data?.length === count) setCount(count * 2);
  };
  return { ...query, loadMore };
};
