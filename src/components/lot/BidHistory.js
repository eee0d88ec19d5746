import { useState } from "react";
import { formatMoney } from "../../../functions/auction/money.js";
import { useSession } from "../../contexts/SessionContext.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useBidHistory } from "../../hooks/useLotDetails.js";
import { joinWithDots } from "../../utils/format.js";
import { Button } from "../common/Button.js";
import { Card } from "../common/Card.js";
import { DetailTable } from "../common/DetailTable.js";
import { InlineQueryFallback } from "../common/QueryFallback.js";

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 50;

/** Lists a lot's bid events, newest first, with bidders identified only by number. */
export const BidHistory = ({ lot }) => {
  const { userId } = useSession();
  const { formatTimestamp } = useLocale();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const historyQuery = useBidHistory(lot, rowCount);

  const toTableRow = (event) => [
    event.userId === userId ? "You" : `Bidder ${event.bidderNumber}`,
    formatMoney(event.amount, lot.currency),
    joinWithDots(
      formatTimestamp(event.createdAt),
      event.source === "proxy_auto" && "Automatic",
    ),
  ];

  return (
    <Card title="Bid history">
      {historyQuery.data ? (
        <DetailTable rows={historyQuery.data.map(toTableRow)} />
      ) : (
        <InlineQueryFallback query={historyQuery} />
      )}
      {historyQuery.data && lot.bidCount > rowCount && (
        <Button
          isCompact
          variant="text"
          title="Show earlier bids"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
};
