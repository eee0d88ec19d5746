import {
  useNotificationPermission,
  useOpenNotificationSettings,
} from "../../hooks/usePush.js";
import { Notice } from "../common/Notice.js";

export const AlertsOffNotice = () => {
  const openSettings = useOpenNotificationSettings();
  if (useNotificationPermission() !== "denied") return null;
  return (
    <Notice
      tone="amber"
      icon="notifications-off"
      text="Alerts off"
      onPress={openSettings}
    />
  );
};
