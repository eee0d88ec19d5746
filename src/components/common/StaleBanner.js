import {
  useHasStaleSubscription,
  useIsOnline,
} from "../../hooks/useConnection.js";
import { Notice } from "./Notice.js";

/** Visible while the server is unreachable or a listener is disconnected. */
export const StaleBanner = ({ style }) => {
  const isOnline = useIsOnline();
  const hasStaleSubscription = useHasStaleSubscription();
  if (isOnline && !hasStaleSubscription) return null;
  return (
    <Notice
      tone="amber"
      icon={isOnline ? "sync" : "cloud-offline"}
      text={
        isOnline
          ? "Reconnecting – prices may be stale"
          : "Offline – prices may be stale"
      }
      style={style}
    />
  );
};
