import { Switch, View } from "react-native";
import { ALERT_DISPLAY } from "../../constants/labels.js";
import { colors, layout, space } from "../../constants/theme.js";
import { useAlertPreference } from "../../hooks/useAccount.js";
import { useIsOnline } from "../../hooks/useConnection.js";
import { AlertsOffNotice } from "../alerts/AlertsOffNotice.js";
import { Card } from "../common/Card.js";
import { Text } from "../common/Text.js";

const DESCRIPTIONS = {
  outbid: "The moment you lose the lead",
  endingSoon: "An hour before your lots close",
  won: "When a lot is yours",
};

const TRACK_COLORS = { false: colors.borderStrong, true: colors.green };

const AlertToggle = ({ alertType }) => {
  const isOnline = useIsOnline();
  const [isEnabled, setEnabled] = useAlertPreference(alertType);
  const { label } = ALERT_DISPLAY[alertType];
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Text variant="heading">{label}</Text>
        <Text variant="caption">{DESCRIPTIONS[alertType]}</Text>
      </View>
      <Switch
        aria-label={label}
        value={isEnabled}
        disabled={!isOnline}
        hitSlop={space.md}
        trackColor={TRACK_COLORS}
        thumbColor={colors.surface}
        activeThumbColor={colors.surface}
        onValueChange={setEnabled}
      />
    </View>
  );
};

export const AlertToggles = () => (
  <Card title="Push alerts">
    <AlertsOffNotice />
    {Object.keys(DESCRIPTIONS).map((alertType) => (
      <AlertToggle key={alertType} alertType={alertType} />
    ))}
  </Card>
);
