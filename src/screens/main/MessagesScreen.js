import { RequireAccount } from "../../components/account/RequireAccount.js";
import { List } from "../../components/common/List.js";
import { Screen } from "../../components/common/Screen.js";
import { BrowsePrompt } from "../../components/lots/BrowsePrompt.js";
import { ThreadRow } from "../../components/messages/ThreadRow.js";
import { useSession } from "../../contexts/SessionContext.js";
import { usePrefetchLots } from "../../hooks/useLot.js";
import { useThreads } from "../../hooks/useMessages.js";

const renderRow = (thread) => <ThreadRow thread={thread} />;

const ThreadList = () => {
  const threads = useThreads();
  usePrefetchLots(threads.data);
  const hint = useSession().dealerId
    ? "Bidders' questions about your lots arrive here."
    : "Tap Message seller on any lot to ask about it.";
  return (
    <List
      query={threads}
      renderRow={renderRow}
      emptyState={
        <BrowsePrompt
          icon="chatbubbles-outline"
          title="No messages yet"
          text={hint}
        />
      }
    />
  );
};

export const MessagesScreen = () => (
  <Screen isTabRoot title="Messages">
    <RequireAccount
      icon="chatbubbles-outline"
      title="Talk to the seller"
      text="Ask the dealer who has the machine, before you bid."
    >
      <ThreadList />
    </RequireAccount>
  </Screen>
);
