import { hashKey } from "@tanstack/react-query";
import { omit } from "es-toolkit/object";
import { disableNetwork, enableNetwork, onSnapshot } from "firebase/firestore";
import { createStore } from "zustand/vanilla";
import { toPlainData } from "./documents.js";

/** A listener with no server snapshot for this long is reported as `stale`. */
const STALE_TIMEOUT_MS = 2_000;
const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

/** The first errors are not reported, because a refreshed role claim may be about to arrive. */
const SILENT_ERROR_COUNT = 2;

/** Listens to `source`, restarting with exponential backoff after an error. Returns a stop function. */
const startListener = ({ getSource, onData, onStatusChange }) => {
  let staleTimer = null;
  let retryTimer = null;
  let errorCount = 0;
  let unsubscribe;

  const startStaleTimer = () => {
    staleTimer ??= setTimeout(() => onStatusChange("stale"), STALE_TIMEOUT_MS);
  };
  const clearStaleTimer = () => {
    clearTimeout(staleTimer);
    staleTimer = null;
  };

  const handleSnapshot = (snapshot) => {
    // Firestore's cache is empty at launch and must not overwrite the persisted query cache.
    if (snapshot.metadata.fromCache) {
      startStaleTimer();
      return;
    }
    clearStaleTimer();
    errorCount = 0;
    onStatusChange("live");
    onData(toPlainData(snapshot));
  };

  const handleError = () => {
    const retryDelayMs = Math.min(
      INITIAL_RETRY_DELAY_MS * 2 ** errorCount,
      MAX_RETRY_DELAY_MS,
    );
    errorCount += 1;
    if (errorCount > SILENT_ERROR_COUNT) {
      clearStaleTimer();
      onStatusChange("failed");
    }
    retryTimer = setTimeout(attachListener, retryDelayMs);
  };

  const attachListener = () => {
    unsubscribe = onSnapshot(
      getSource(),
      { includeMetadataChanges: true },
      handleSnapshot,
      handleError,
    );
  };

  startStaleTimer();
  attachListener();
  return () => {
    unsubscribe();
    clearStaleTimer();
    clearTimeout(retryTimer);
  };
};

/**
 * Copies Firestore snapshots into the query cache. A subscription is `{ queryKey, getSource(db) }`,
 * and all subscribers to one `queryKey` share one listener. `unhealthyStore` maps the hashed key
 * of each listener that is not live to `stale` or `failed`.
 */
export const createSubscriptionManager = (db, queryClient) => {
  const unhealthyStore = createStore(() => ({}));
  const listenersByKey = new Map();

  const setStatus = (keyHash, status) => {
    const statuses = unhealthyStore.getState();
    if (status === (statuses[keyHash] ?? "live")) return;
    const nextStatuses =
      status === "live"
        ? omit(statuses, [keyHash])
        : { ...statuses, [keyHash]: status };
    unhealthyStore.setState(nextStatuses, true);
  };

  /** Returns an unsubscribe function. */
  const subscribe = ({ queryKey, getSource }) => {
    const keyHash = hashKey(queryKey);
    if (!listenersByKey.has(keyHash)) {
      const stopListener = startListener({
        getSource: () => getSource(db),
        onData: (data) => queryClient.setQueryData(queryKey, data),
        onStatusChange: (status) => setStatus(keyHash, status),
      });
      listenersByKey.set(keyHash, { subscriberCount: 0, stopListener });
    }
    const listener = listenersByKey.get(keyHash);
    listener.subscriberCount += 1;

    return () => {
      listener.subscriberCount -= 1;
      if (listener.subscriberCount > 0) return;
      listener.stopListener();
      listenersByKey.delete(keyHash);
      setStatus(keyHash, "live");
    };
  };

  /** Resets Firestore's reconnect backoff, which grows to a minute. The SDK runs both calls in order. */
  const reconnect = () => Promise.all([disableNetwork(db), enableNetwork(db)]);

  return { unhealthyStore, subscribe, reconnect };
};
