import { View } from "react-native";
import {
  bidderRefusal,
  phaseRefusal,
} from "../../../functions/auction/bidRefusals.js";
import { lotTitle } from "../../../functions/auction/lots.js";
import { takesBids } from "../../../functions/auction/windows.js";
import { layout } from "../../constants/theme.js";
import { useSession } from "../../contexts/SessionContext.js";
import { useBidSheet } from "../../hooks/useBidSheet.js";
import { useLot } from "../../hooks/useLot.js";
import { useLotPhase } from "../../hooks/useServerTime.js";
import { Sheet } from "../common/Sheet.js";
import { StaleBanner } from "../common/StaleBanner.js";
import { Text } from "../common/Text.js";
import { Countdown } from "../lots/Countdown.js";
import { Thumbnail } from "../media/Photo.js";
import { AmountStep } from "./AmountStep.js";
import { ConfirmStep } from "./ConfirmStep.js";
import { RefusalStep } from "./RefusalStep.js";
import { ResolvingStep, ResultStep } from "./ResultStep.js";

const LotHeader = ({ lot }) => {
  const phase = useLotPhase(lot);
  return (
    <>
      <Thumbnail lot={lot} />
      <View style={layout.fill}>
        <Text variant="eyebrow">
          Lot {lot.lotNumber}
          {takesBids(phase) && (
            <>
              {" · ends in "}
              <Countdown endTime={lot.endAt} />
            </>
          )}
        </Text>
        <Text variant="heading" numberOfLines={2}>
          {lotTitle(lot)}
        </Text>
      </View>
    </>
  );
};

const BidEntry = ({ lot, sheet }) => {
  const { profile } = useSession();
  const phase = useLotPhase(lot);
  const accountRefusal = bidderRefusal(profile, lot);
  // The confirm step ignores `phase`, because only the server's clock decides whether a bid is late.
  if (sheet.draftBid && !accountRefusal)
    return <ConfirmStep lot={lot} sheet={sheet} />;

  const refusal = phaseRefusal(phase) ?? accountRefusal;
  if (refusal)
    return (
      <RefusalStep
        lot={lot}
        phase={phase}
        refusal={refusal}
        onDone={sheet.closeSheet}
      />
    );
  return <AmountStep lot={lot} sheet={sheet} />;
};

const CurrentStep = ({ lot, sheet }) => {
  const stage = sheet.submission?.stage;
  if (!lot || stage === "resolving") return <ResolvingStep />;
  if (stage === "completed") return <ResultStep lot={lot} sheet={sheet} />;
  return <BidEntry lot={lot} sheet={sheet} />;
};

const OpenBidSheet = ({ sheet }) => {
  const { data: lot } = useLot(sheet.lotId);
  return (
    <Sheet
      title="Your bid"
      header={lot && <LotHeader lot={lot} />}
      onClose={sheet.closeSheet}
    >
      <StaleBanner />
      <CurrentStep lot={lot} sheet={sheet} />
    </Sheet>
  );
};

/** The app-wide Bid Sheet. Its steps are amount, confirm and result. */
export const BidSheet = () => {
  const sheet = useBidSheet();
  return sheet.isOpen ? <OpenBidSheet key={sheet.lotId} sheet={sheet} /> : null;
};
