import { useIsFocused } from "@react-navigation/native";
import { sumBy } from "es-toolkit/math";
import { useEffect } from "react";
import { threadIdOf, unreadField } from "../../functions/auction/threads.js";
import { useSession } from "../contexts/SessionContext.js";
import {
  getMessagesSubscription,
  getThreadSubscription,
  getThreadsSubscription,
  getUnreadThreadsSubscription,
  markThreadRead,
} from "../services/messages/messages.js";
import { useIsForeground, useIsOnline } from "./useConnection.js";
import { useServiceMutation } from "./useServiceMutation.js";
import {
  usePaginatedSubscription,
  useSubscription,
} from "./useSubscription.js";

const INITIAL_ITEM_COUNT = 30;

export const useThreads = () => {
  const viewer = useSession();
  return usePaginatedSubscription(
    (count) => getThreadsSubscription(viewer, count),
    INITIAL_ITEM_COUNT,
  );
};

const useUnreadCountForSide = (side) => {
  const viewer = useSession();
  const participantId = side === "dealer" ? viewer.dealerId : viewer.userId;
  const { data: threads = [] } = useSubscription(
    participantId && getUnreadThreadsSubscription(viewer, side),
  );
  return sumBy(threads, (thread) => thread[unreadField(side)]);
};

export const useUnreadMessageCount = () =>
  useUnreadCountForSide("bidder") + useUnreadCountForSide("dealer");

/** Marks `thread` as read whenever it has unread messages and is visible. */
const useMarkThreadRead = (thread, side) => {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const { mutate } = useServiceMutation(markThreadRead);
  const shouldMarkRead =
    isOnline && isFocused && isForeground && thread?.[unreadField(side)] > 0;
  useEffect(() => {
    if (shouldMarkRead) mutate(thread.id);
  }, [shouldMarkRead, thread, mutate]);
};

/** Returns the `thread`, null before its first message, and `messagesQuery`, newest first. */
export const useConversation = ({ lotId, bidderId, side }) => {
  const viewer = useSession();
  const threadId = threadIdOf(lotId, bidderId);
  const { data: thread, isError: isThreadError } = useSubscription(
    getThreadSubscription(viewer, threadId),
  );
  const {
    data: messages,
    isError,
    loadMore,
  } = usePaginatedSubscription(
    (count) => thread && getMessagesSubscription(viewer, threadId, count),
    INITIAL_ITEM_COUNT,
  );
  useMarkThreadRead(thread, side);

  return {
    thread,
    messagesQuery: {
      data: thread === null ? [] : messages,
      isError: isThreadError || isError,
      loadMore,
    },
  };
};
