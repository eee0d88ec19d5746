import { takesBids } from "../../../functions/auction/windows.js";
import { useIsHighBidder } from "../../hooks/useMyBids.js";
import { useIsOnline } from "../../hooks/useConnection.js";
import { useLotPhase } from "../../hooks/useServerTime.js";
import { Button } from "../common/Button.js";
import { Text } from "../common/Text.js";

/** Offers a `reserve` bid to the high bidder of an open lot whose reserve is not met. */
export const ReserveOffer = ({ lot, onAccept }) => {
  const isOnline = useIsOnline();
  const isHighBidder = useIsHighBidder(lot);
  const phase = useLotPhase(lot);
  if (!takesBids(phase) || !isHighBidder || lot.reserveStatus !== "not-met")
    return null;
  return (
    <>
      <Text>{"You lead, but the lot won't sell below its reserve."}</Text>
      <Button
        variant="outline"
        title="Meet the reserve, up to my max"
        disabled={!isOnline}
        onPress={onAccept}
      />
    </>
  );
};
