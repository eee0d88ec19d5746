import { useState } from "react";
import { lotTitle } from "../../../functions/auction/lots.js";
import { formatMoney } from "../../../functions/auction/money.js";
import { colors } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSimilarSales } from "../../hooks/useLotDetails.js";
import {
  formatCount,
  joinWithDots,
  formatLocation,
  formatMeterReading,
} from "../../utils/format.js";
import { Button } from "../common/Button.js";
import { Card } from "../common/Card.js";
import { DetailTable } from "../common/DetailTable.js";
import { AmountPanel } from "../common/AmountPanel.js";
import { Text } from "../common/Text.js";
import { InlineQueryFallback } from "../common/QueryFallback.js";
import { SalesChart } from "./SalesChart.js";

const INITIAL_ROW_COUNT = 3;

const SalesSummary = ({
  lot,
  similar: { count, match, median, low, high, sales },
}) => {
  const { formatDate } = useLocale();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (count === 0)
    return (
      <Text color={colors.textMuted}>
        Nothing like it has sold in our auctions yet.
      </Text>
    );

  const formatAmount = (amount) => formatMoney(amount, lot.currency);
  const toTableRow = (sale) => [
    lotTitle(sale),
    formatAmount(sale.currentPrice),
    joinWithDots(
      formatMeterReading(sale),
      formatLocation(sale),
      formatDate(sale.endAt),
    ),
  ];
  return (
    <>
      <Text>
        {formatCount(count, "similar sale")} in our auctions: {match}.
      </Text>
      {median === null ? (
        <Text variant="caption">Too few sales to give a range.</Text>
      ) : (
        <>
          <AmountPanel
            variant="priceLarge"
            label="Median price"
            amount={formatAmount(median)}
            note={`From ${formatAmount(low)} to ${formatAmount(high)}`}
          />
          <SalesChart lot={lot} sales={sales} />
        </>
      )}
      <DetailTable rows={sales.slice(0, rowCount).map(toTableRow)} />
      {sales.length > rowCount && (
        <Button
          isCompact
          variant="text"
          title={`Show all ${sales.length} sales`}
          onPress={() => setRowCount(sales.length)}
        />
      )}
    </>
  );
};

export const SimilarSales = ({ lot }) => {
  const similar = useSimilarSales(lot.id);
  return (
    <Card title="What is it worth?">
      {similar.data ? (
        <SalesSummary lot={lot} similar={similar.data} />
      ) : (
        <InlineQueryFallback query={similar} />
      )}
    </Card>
  );
};
