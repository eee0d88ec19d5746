import { useState } from "react";
import { useIsOnline } from "./useConnection.js";

/** Returns `RefreshControl` props for `refetch`, or undefined if there is no `refetch`. */
export const usePullToRefresh = (refetch) => {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  const onRefresh = async () => {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  };
  // Offline, `refetch` is paused and would leave the spinner running.
  return refetch && { refreshing: isRefreshing && isOnline, onRefresh };
};
