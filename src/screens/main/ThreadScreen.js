import {
  MESSAGING_DISABLED_MESSAGE,
  sideOf,
} from "../../../functions/auction/threads.js";
import { Notice } from "../../components/common/Notice.js";
import { Screen, ScreenBody } from "../../components/common/Screen.js";
import { LotFallback } from "../../components/lots/LotFallback.js";
import { BrowsePrompt } from "../../components/lots/BrowsePrompt.js";
import { Composer } from "../../components/messages/Composer.js";
import { Conversation } from "../../components/messages/Conversation.js";
import { PinnedLot } from "../../components/messages/PinnedLot.js";
import { useSession } from "../../contexts/SessionContext.js";
import { useLot } from "../../hooks/useLot.js";
import { useDealer } from "../../hooks/useLotDetails.js";
import { useConversation } from "../../hooks/useMessages.js";

const Thread = ({ lot, bidderId, side }) => {
  const dealer = useDealer(lot.dealerId);
  const { thread, messagesQuery } = useConversation({
    lotId: lot.id,
    bidderId,
    side,
  });
  return (
    <Screen
      title={
        (side === "dealer" ? thread?.bidderName : dealer?.name) ?? "Messages"
      }
      footer={
        dealer?.messagingEnabled === false ? (
          <Notice
            tone="neutral"
            icon="call"
            text={MESSAGING_DISABLED_MESSAGE}
          />
        ) : (
          <Composer lotId={lot.id} bidderId={bidderId} />
        )
      }
    >
      <PinnedLot lot={lot} />
      <Conversation query={messagesQuery} side={side} />
    </Screen>
  );
};

export const ThreadScreen = ({ route }) => {
  const { lotId, bidderId } = route.params;
  const { profile } = useSession();
  const query = useLot(lotId);
  const lot = query.data;
  const side =
    lot && profile && sideOf({ bidderId, dealerId: lot.dealerId }, profile);

  if (side) return <Thread lot={lot} bidderId={bidderId} side={side} />;
  return (
    <Screen title="Messages">
      {lot ? (
        <ScreenBody>
          <BrowsePrompt
            icon="lock-closed-outline"
            tone="amber"
            title="This conversation is private"
          />
        </ScreenBody>
      ) : (
        <LotFallback query={query} />
      )}
    </Screen>
  );
};
