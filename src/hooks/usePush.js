import { useQuery } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext.js";
import { useSession } from "../contexts/SessionContext.js";
import {
  getNotificationPermission,
  requestNotificationPermission,
} from "../services/alerts/notificationPermission.js";
import { registerDevice } from "../services/alerts/push.js";

const PERMISSION_KEY = ["notificationPermission"];

/** Returns `granted`, `denied` or `undetermined`. Refetched when the app returns from Settings. */
export const useNotificationPermission = () => {
  const services = useServices();
  const { data } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => getNotificationPermission(services),
    staleTime: 0,
    networkMode: "always",
    meta: { memoryOnly: true },
  });
  return data;
};

/** Returns a function that runs `changePermission(services)` and then refetches the permission. */
const usePermissionAction = (changePermission) => {
  const services = useServices();
  return async () => {
    await changePermission(services);
    await services.queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
  };
};

export const useRequestNotificationPermission = () =>
  usePermissionAction(requestNotificationPermission);

export const useOpenNotificationSettings = () =>
  usePermissionAction(({ notifier }) => notifier.openSettings());

/** Registers this device for the signed-in user's pushes, retrying until it succeeds. */
export const usePushRegistration = () => {
  const services = useServices();
  const { status, userId, profile } = useSession();
  const permission = useNotificationPermission();
  useQuery({
    queryKey: ["pushRegistration", userId, profile?.alertPrefs],
    queryFn: () => registerDevice(services, userId, profile.alertPrefs),
    enabled:
      Boolean(services.pushGateway) &&
      status === "registered" &&
      permission === "granted",
    staleTime: Infinity,
    gcTime: 0,
    retry: true,
    meta: { memoryOnly: true },
  });
};
