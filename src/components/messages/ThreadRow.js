import { useNavigation } from "@react-navigation/native";
import {
  otherSide,
  sideOf,
  unreadField,
} from "../../../functions/auction/threads.js";
import { useSession } from "../../contexts/SessionContext.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useCachedLot } from "../../hooks/useLot.js";
import { joinWithDots } from "../../utils/format.js";
import { LinkRow } from "../common/LinkRow.js";
import { Thumbnail } from "../media/Photo.js";

export const ThreadRow = ({ thread }) => {
  const navigation = useNavigation();
  const { formatTimestamp } = useLocale();
  const { lotId, bidderId, lastMessage, lastSide } = thread;
  const lot = useCachedLot(lotId);
  const side = sideOf(thread, useSession().profile);
  const name = thread[`${otherSide(side)}Name`];
  const unreadCount = thread[unreadField(side)];
  const subject = lot && `Lot ${lot.lotNumber}`;

  return (
    <LinkRow
      icon="chatbubble-outline"
      leading={lot && <Thumbnail lot={lot} />}
      eyebrow={joinWithDots(subject, formatTimestamp(thread.lastMessageAt))}
      title={name}
      note={lastSide === side ? `You: ${lastMessage}` : lastMessage}
      badge={unreadCount > 0 && `${unreadCount} new`}
      onPress={() => navigation.navigate("Thread", { lotId, bidderId })}
    />
  );
};
