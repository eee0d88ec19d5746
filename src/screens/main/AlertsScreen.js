import { RequireAccount } from "../../components/account/RequireAccount.js";
import { AlertRow } from "../../components/alerts/AlertRow.js";
import { Button } from "../../components/common/Button.js";
import { List } from "../../components/common/List.js";
import { Screen } from "../../components/common/Screen.js";
import { BrowsePrompt } from "../../components/lots/BrowsePrompt.js";
import { useAlerts, useMarkAlertsRead } from "../../hooks/useAlerts.js";
import { showError } from "../../hooks/useToast.js";

const PROMPT_PROPS = {
  icon: "notifications-outline",
  text: "We tell you when you're outbid, when your lots are about to close and when you win.",
};

const renderRow = (alert) => <AlertRow alert={alert} />;

export const AlertsScreen = () => {
  const alerts = useAlerts();
  const markRead = useMarkAlertsRead();
  const handleMarkAll = () =>
    markRead(alerts.unreadIds, { onError: showError });
  return (
    <Screen
      title="Alerts"
      actions={
        alerts.unreadIds.length > 0 && (
          <Button
            isCompact
            variant="text"
            title="Mark all read"
            onPress={handleMarkAll}
          />
        )
      }
    >
      <RequireAccount title="Never lose track of a lot" {...PROMPT_PROPS}>
        <List
          query={alerts}
          renderRow={renderRow}
          emptyState={<BrowsePrompt title="No alerts yet" {...PROMPT_PROPS} />}
        />
      </RequireAccount>
    </Screen>
  );
};
