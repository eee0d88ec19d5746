import { formatMoney } from "../../../functions/auction/money.js";
import { formatPhone } from "../../../functions/auction/phones.js";
import { otherSide, sideOf } from "../../../functions/auction/threads.js";
import { useSession } from "../../contexts/SessionContext.js";
import { useExternalApps } from "../../hooks/useExternalApps.js";
import { useSale } from "../../hooks/useLotDetails.js";
import { Button } from "../common/Button.js";
import { Card } from "../common/Card.js";
import { DetailTable } from "../common/DetailTable.js";
import { StatusMessage } from "../common/StatusMessage.js";
import { InlineQueryFallback } from "../common/QueryFallback.js";

const TEXT_BY_SIDE = {
  bidder: {
    title: "You won this lot",
    text: "Next, call the seller to arrange payment and pickup. You pay them directly, and there is no buyer's fee.",
    counterpartyLabel: "Seller",
  },
  dealer: {
    title: "Your lot sold",
    text: "Next, call the buyer to arrange payment and pickup.",
    counterpartyLabel: "Buyer",
  },
};

const SaleDetails = ({ lotId, side }) => {
  const { callPhone } = useExternalApps();
  const query = useSale(lotId);
  const sale = query.data;
  if (!sale) return <InlineQueryFallback query={query} />;

  const { counterpartyLabel } = TEXT_BY_SIDE[side];
  const phone = sale[`${otherSide(side)}Phone`];
  return (
    <>
      <DetailTable
        rows={[
          ["Amount due", formatMoney(sale.amount, sale.currency)],
          [
            counterpartyLabel,
            sale[`${otherSide(side)}Name`] || "No longer on record",
          ],
          ["Phone", phone && formatPhone(phone)],
        ]}
      />
      {phone ? (
        <Button
          icon="call"
          title={`Call the ${counterpartyLabel.toLowerCase()}`}
          onPress={() => callPhone(phone)}
        />
      ) : null}
    </>
  );
};

/** Shows a sold lot's sale record to its winner or its dealer, and nothing to other users. */
export const SaleCard = ({ lot }) => {
  const { profile } = useSession();
  const side =
    lot.state === "sold" &&
    profile &&
    sideOf({ ...lot, bidderId: lot.highBidderId }, profile);
  if (!side) return null;
  return (
    <Card>
      <StatusMessage icon="trophy" {...TEXT_BY_SIDE[side]} />
      <SaleDetails lotId={lot.id} side={side} />
    </Card>
  );
};
