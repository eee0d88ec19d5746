import { StyleSheet, View } from "react-native";
import { nextAmount } from "../../../functions/auction/increments.js";
import { formatMoney } from "../../../functions/auction/money.js";
import { takesBids } from "../../../functions/auction/windows.js";
import { layout } from "../../constants/theme.js";
import { useOpenBidSheet } from "../../hooks/useBidSheet.js";
import { useCanBidNextAmount } from "../../hooks/useMyBids.js";
import { useIsOnline } from "../../hooks/useConnection.js";
import { useLotPhase } from "../../hooks/useServerTime.js";
import { Button } from "../common/Button.js";

/** The footer's bid buttons. Outside the bidding windows, one button opens the sheet with the refusal. */
export const BidBar = ({ lot }) => {
  const openBidSheet = useOpenBidSheet();
  const phase = useLotPhase(lot);
  const isOnline = useIsOnline();
  const canBidNextAmount = useCanBidNextAmount(lot);

  return (
    <View style={layout.wrap}>
      <Button
        variant={takesBids(phase) && !canBidNextAmount ? "solid" : "outline"}
        title={takesBids(phase) ? "Set max bid" : "Bid"}
        disabled={!isOnline}
        onPress={() => openBidSheet(lot)}
        style={styles.maxBidButton}
      />
      {canBidNextAmount && (
        <Button
          title={`Bid ${formatMoney(nextAmount(lot), lot.currency)}`}
          disabled={!isOnline}
          onPress={() => openBidSheet(lot, "live")}
          style={styles.liveBidButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  maxBidButton: { flexGrow: 1 },
  liveBidButton: { flexGrow: 4, flexShrink: 1 },
});
