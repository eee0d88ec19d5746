import { formatNumber } from "../../../functions/auction/money.js";
import { formatPhone } from "../../../functions/auction/phones.js";
import { useDealer } from "../../hooks/useLotDetails.js";
import { useDistanceLabel } from "../../hooks/usePosition.js";
import { getOptionLabel } from "../../utils/filterLabels.js";
import { formatLocation } from "../../utils/format.js";
import { Card } from "../common/Card.js";
import { DetailTable } from "../common/DetailTable.js";
import { Text } from "../common/Text.js";

const formatSpec = (number, unit = "") =>
  number != null && formatNumber(number) + unit;

/** The specs, description and seller sections of Lot Detail. */
export const LotDetails = ({ lot }) => {
  const dealer = useDealer(lot.dealerId);
  const distance = useDistanceLabel(lot);
  const { hours, mileage, horsepower, vin } = lot.specs ?? {};
  return (
    <>
      <Card title="Specs">
        <DetailTable
          rows={[
            ["Hours", formatSpec(hours)],
            ["Mileage", formatSpec(mileage, " mi")],
            ["Horsepower", formatSpec(horsepower)],
            ["Year", lot.year],
            ["Manufacturer", lot.manufacturer],
            ["Model", lot.model],
            [
              "Category",
              lot.category,
              lot.kind === "attachment" && "Attachment",
            ],
            ["VIN or serial", vin],
          ]}
        />
      </Card>
      {lot.description ? (
        <Card title="Description">
          <Text selectable>{lot.description}</Text>
        </Card>
      ) : null}
      <Card title="Seller and location">
        <DetailTable
          rows={[
            ["Seller", dealer?.name],
            ["Phone", dealer && formatPhone(dealer.phone)],
            ["Location", formatLocation(lot)],
            ["Country", getOptionLabel("country", lot.country)],
            ["Distance", distance, "In a straight line"],
          ]}
        />
      </Card>
    </>
  );
};
