import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { layout, space } from "../../constants/theme.js";
import { usePullToRefresh } from "../../hooks/usePullToRefresh.js";
import { useBottomPadding } from "./Screen.js";
import { QueryFallback, InlineQueryFallback } from "./QueryFallback.js";

// Scroll anchoring would keep a row that moves to index 0, such as a newly outbid lot, off screen.
const ANCHORING_DISABLED = { disabled: true };

/** Renders `query.data` with pagination, pull to refresh, and loading, empty, error and offline states. */
export const List = ({
  query,
  renderRow,
  header,
  emptyState,
  skeleton,
  ...props
}) => (
  <FlashList
    data={query.data}
    keyExtractor={({ id }) => id}
    renderItem={({ item }) => (
      <View style={styles.cell}>{renderRow(item)}</View>
    )}
    ListHeaderComponent={header && <View style={styles.cell}>{header}</View>}
    ListEmptyComponent={
      <View style={[styles.cell, layout.column]}>
        {query.data ? (
          emptyState
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )}
      </View>
    }
    ListFooterComponent={
      query.hasMore ? (
        <View style={styles.cell}>
          <InlineQueryFallback query={{ ...query, refetch: query.loadMore }} />
        </View>
      ) : null
    }
    onEndReached={query.loadMore}
    onEndReachedThreshold={1.5}
    maintainVisibleContentPosition={ANCHORING_DISABLED}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={{
      paddingHorizontal: space.lg - space.sm,
      paddingBottom: useBottomPadding(),
    }}
    {...usePullToRefresh(query.refetch)}
    {...props}
  />
);

const styles = StyleSheet.create({ cell: { padding: space.sm } });
