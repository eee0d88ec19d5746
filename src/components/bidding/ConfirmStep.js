import { View } from "react-native";
import { nextAmount } from "../../../functions/auction/increments.js";
import { formatMoney, formatNumber } from "../../../functions/auction/money.js";
import { colors, layout } from "../../constants/theme.js";
import { useIsOnline } from "../../hooks/useConnection.js";
import { useCurrentBids, useOwnBid } from "../../hooks/useMyBids.js";
import { getExposureAfterBid } from "../../utils/exposure.js";
import { getPriceLabel } from "../../utils/format.js";
import { AmountPanel } from "../common/AmountPanel.js";
import { Button } from "../common/Button.js";
import { DetailTable } from "../common/DetailTable.js";
import { Icon } from "../common/Icon.js";
import { Notice } from "../common/Notice.js";
import { Text } from "../common/Text.js";

/** A max bid of at least this multiple of the next allowed amount is flagged as a possible typo. */
const WARNING_MULTIPLE = 5;

const TEXT_BY_BID_TYPE = {
  max: {
    label: "Your max bid",
    note: "We bid for you, only as much as it takes to lead.",
    buttonTitle: "Confirm max bid",
  },
  live: {
    label: "Your bid",
    note: "This amount and no more. We never raise it.",
    buttonTitle: "Confirm bid",
  },
  reserve: {
    label: "Meet the reserve, up to",
    note: "If your max covers the reserve, the price moves to the reserve. If not, nothing changes.",
    buttonTitle: "Confirm bid",
  },
};

const BidSummary = ({ lot, amount, isReserveBid }) => {
  const { data: currentBids } = useCurrentBids();
  const exposure =
    currentBids && amount && getExposureAfterBid(currentBids, lot, amount);
  const formatAmount = (value) => formatMoney(value, lot.currency);
  const totalLabel =
    exposure?.lotCount > 1
      ? `If you win all ${exposure.lotCount} lots, at most`
      : "If you win, at most";
  return (
    <DetailTable
      rows={[
        [getPriceLabel(lot), formatAmount(lot.currentPrice)],
        ["Next allowed amount", !isReserveBid && formatAmount(nextAmount(lot))],
        [
          "This bid adds, at most",
          !isReserveBid && exposure && formatAmount(exposure.increase),
        ],
        [totalLabel, exposure && formatAmount(exposure.maxTotal)],
      ]}
    />
  );
};

/** Confirms `sheet.draftBid`. A price change never alters the displayed amount, which is the amount sent. */
export const ConfirmStep = ({ lot, sheet }) => {
  const isOnline = useIsOnline();
  const ownBid = useOwnBid(lot.id);
  const { type } = sheet.draftBid;
  const { label, note, buttonTitle } = TEXT_BY_BID_TYPE[type];
  const isReserveBid = type === "reserve";
  const isSending = Boolean(sheet.submission);
  const amount = isReserveBid ? ownBid?.amount : sheet.draftBid.amount;
  const minimumAmount = nextAmount(lot);
  const multiple = Math.floor(amount / minimumAmount);

  return (
    <>
      {!isReserveBid && !isSending && amount < minimumAmount && (
        <Notice
          text={`The price has moved. Bid ${formatMoney(minimumAmount, lot.currency)} instead`}
          onPress={() => sheet.setDraftBid({ type, amount: minimumAmount })}
        />
      )}
      <AmountPanel
        label={label}
        amount={amount ? formatMoney(amount, lot.currency) : "Your max"}
        note={note}
      />
      {type === "max" && multiple >= WARNING_MULTIPLE && (
        <Notice
          tone="amber"
          text={`That is ${formatNumber(multiple)} times the next allowed amount. Check the figure`}
        />
      )}
      <BidSummary lot={lot} amount={amount} isReserveBid={isReserveBid} />
      <View style={layout.row}>
        <Icon name="checkmark-circle" color={colors.greenDeep} />
        <Text style={layout.fill}>
          There is <Text variant="strong">{"no buyer's fee"}</Text>. A bid is
          binding.
        </Text>
      </View>
      <Button
        title={buttonTitle}
        isLoading={isSending}
        disabled={!isOnline || !amount}
        onPress={sheet.confirmBid}
      />
      <Button
        variant="text"
        title="Change amount"
        disabled={isSending}
        onPress={() => sheet.setDraftBid(null)}
      />
    </>
  );
};
