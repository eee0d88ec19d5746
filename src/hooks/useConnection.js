import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useServices } from "../contexts/ServicesContext.js";

/** Returns true while the server is reachable. */
export const useIsOnline = () => useStore(useServices().connection.onlineStore);

/** Returns true while any Firestore listener is disconnected or failing. */
export const useHasStaleSubscription = () =>
  useStore(
    useServices().subscriptionManager.unhealthyStore,
    (statuses) => Object.keys(statuses).length > 0,
  );

export const useIsForeground = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
