import { lotTitle } from "../../../functions/auction/lots.js";
import { formatMoney } from "../../../functions/auction/money.js";
import { useOpenLot } from "../../hooks/useLot.js";
import { getPriceLabel } from "../../utils/format.js";
import { LinkRow } from "../common/LinkRow.js";
import { ScreenTools } from "../common/Screen.js";
import { Thumbnail } from "../media/Photo.js";

export const PinnedLot = ({ lot }) => {
  const openLot = useOpenLot();
  return (
    <ScreenTools>
      <LinkRow
        leading={<Thumbnail lot={lot} />}
        eyebrow={`Lot ${lot.lotNumber}`}
        title={lotTitle(lot)}
        note={`${getPriceLabel(lot)} ${formatMoney(lot.currentPrice, lot.currency)}`}
        onPress={() => openLot(lot)}
      />
    </ScreenTools>
  );
};
