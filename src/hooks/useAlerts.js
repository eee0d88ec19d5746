import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "../contexts/ServicesContext.js";
import { useSession } from "../contexts/SessionContext.js";
import {
  getAlertsSubscription,
  markAlertsRead,
} from "../services/alerts/alerts.js";
import { useServiceMutation } from "./useServiceMutation.js";
import { usePaginatedSubscription } from "./useSubscription.js";

const INITIAL_ALERT_COUNT = 50;

/** Returns the user's latest alerts. `hasMoreUnread` is true if `unreadIds` may be truncated. */
export const useAlerts = () => {
  const { userId } = useSession();
  const query = usePaginatedSubscription(
    (count) => userId && getAlertsSubscription(userId, count),
    INITIAL_ALERT_COUNT,
  );
  const unreadIds = (query.data ?? [])
    .filter(({ readAt }) => !readAt)
    .map(({ id }) => id);
  return {
    ...query,
    unreadIds,
    hasMoreUnread: unreadIds.length >= INITIAL_ALERT_COUNT,
  };
};

export const useMarkAlertsRead = () =>
  useServiceMutation(markAlertsRead).mutate;

/** Returns a function that marks an alert as read and navigates to its thread, lot or list. */
export const useOpenAlert = () => {
  const navigation = useNavigation();
  const markRead = useMarkAlertsRead();
  return ({ id, readAt, type, lotId, bidderId, list }) => {
    if (!readAt) markRead([id]);
    if (type === "message") {
      navigation.navigate("Thread", { lotId, bidderId });
    } else if (lotId) {
      navigation.navigate("Lot", { lotId });
    } else {
      const screen = list === "watches" ? "WatchList" : "MyBids";
      navigation.navigate("Tabs", { screen }, { pop: true });
    }
  };
};

/** Opens the alert of each system notification that the user presses. */
export const useNotificationPresses = () => {
  const { notifier } = useServices();
  const openAlert = useEffectEvent(useOpenAlert());
  useEffect(
    () => notifier.subscribeToPresses((push) => openAlert(push)),
    [notifier],
  );
};
