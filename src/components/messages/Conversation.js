import { FlatList, StyleSheet, View } from "react-native";
import { colors, layout, radius, space } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { joinWithDots } from "../../utils/format.js";
import { ScreenBody } from "../common/Screen.js";
import { StatusCard } from "../common/StatusMessage.js";
import { Text } from "../common/Text.js";
import { QueryFallback } from "../common/QueryFallback.js";

const MessageBubble = ({ message, isOutgoing }) => (
  <View testID="bubble" style={[styles.bubble, isOutgoing && styles.outgoing]}>
    <Text selectable color={isOutgoing ? colors.textInverse : colors.text}>
      {message.body}
    </Text>
    <Text
      variant="caption"
      color={isOutgoing ? colors.greenTint : colors.textMuted}
    >
      {joinWithDots(
        useLocale().formatTimestamp(message.createdAt),
        isOutgoing && (message.readAt ? "Read" : "Sent"),
      )}
    </Text>
  </View>
);

/** An inverted list of messages. Scrolling up loads older ones. */
export const Conversation = ({ query, side }) => {
  if (query.isError || !query.data?.length) {
    return (
      <ScreenBody>
        {query.isError || !query.data ? (
          <QueryFallback query={query} />
        ) : (
          <StatusCard
            icon="chatbubbles-outline"
            title="Ask the seller"
            text="Ask about its condition or service records, or arrange to inspect it."
          />
        )}
      </ScreenBody>
    );
  }
  return (
    <FlatList
      inverted
      tabIndex={0}
      testID="conversation"
      data={query.data}
      renderItem={({ item }) => (
        <MessageBubble message={item} isOutgoing={item.side === side} />
      )}
      onEndReached={query.loadMore}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
};

const styles = StyleSheet.create({
  list: { ...layout.gutters, gap: space.sm, paddingVertical: space.md },
  bubble: {
    alignSelf: "flex-start",
    maxWidth: "84%",
    paddingHorizontal: space.md,
    paddingVertical: 2 * space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  outgoing: { alignSelf: "flex-end", backgroundColor: colors.greenDeep },
});
