import { ALERT_DISPLAY } from "../../constants/labels.js";
import { useOpenAlert } from "../../hooks/useAlerts.js";
import { useLocale } from "../../hooks/useLocale.js";
import { LinkRow } from "../common/LinkRow.js";

export const AlertRow = ({ alert }) => {
  const { formatTimestamp } = useLocale();
  const openAlert = useOpenAlert();
  const { icon = "information-circle", tone = "blue" } =
    ALERT_DISPLAY[alert.type] ?? {};
  return (
    <LinkRow
      icon={icon}
      tone={tone}
      eyebrow={formatTimestamp(alert.createdAt)}
      title={alert.title}
      note={alert.body}
      badge={!alert.readAt && "New"}
      onPress={() => openAlert(alert)}
    />
  );
};
