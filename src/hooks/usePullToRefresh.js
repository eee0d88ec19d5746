import { useState } from "react";
import { useServices } from "../contexts/ServicesContext.js";
import { useIsOnline } from "./useConnection.js";

/** Returns `RefreshControl` props for `refetch`, or undefined if there is no `refetch`. */
export const usePullToRefresh = (refetch) => {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { connection } = useServices();
  const isOnline = useIsOnline();
  const onRefresh = async () => {
    setIsRefreshing(true);
    // Re-syncs the clock, since a Firestore `refetch` returns no `serverTime`.
    connection.checkReachability();
    await refetch();
    setIsRefreshing(false);
  };
  // Offline, `refetch` is paused and would leave the spinner running.
  return refetch && { refreshing: isRefreshing && isOnline, onRefresh };
};
