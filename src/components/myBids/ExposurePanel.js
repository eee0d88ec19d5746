import { StyleSheet, View } from "react-native";
import { formatMoney } from "../../../functions/auction/money.js";
import { colors, layout, radius, space } from "../../constants/theme.js";
import { formatCount } from "../../utils/format.js";
import { Text } from "../common/Text.js";

const Total = ({ label, amount, currency, style }) => (
  <View accessible style={style}>
    <Text variant="eyebrow" color={colors.greenTint}>
      {label}
    </Text>
    <Text variant="priceLarge" color={colors.textInverse}>
      {formatMoney(amount, currency)}
    </Text>
  </View>
);

/** Shows the totals of the lots that the user leads, one row per currency. */
export const ExposurePanel = ({ totals }) => (
  <View role="group" aria-label="What you could owe" style={styles.panel}>
    {totals.map(({ currency, lotCount, currentTotal, maxTotal }) => (
      <View key={currency} style={layout.spaceBetween}>
        <Total
          label={`Leading ${formatCount(lotCount, "lot")}`}
          amount={currentTotal}
          currency={currency}
        />
        <Total
          label="At your maximums"
          amount={maxTotal}
          currency={currency}
          style={styles.right}
        />
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  panel: {
    ...layout.stack,
    padding: space.md + space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.greenDeep,
  },
  right: { alignItems: "flex-end" },
});
