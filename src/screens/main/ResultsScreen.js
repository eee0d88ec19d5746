import { useRef } from "react";
import { View } from "react-native";
import { Button } from "../../components/common/Button.js";
import { Screen, ScreenTools } from "../../components/common/Screen.js";
import { Spinner } from "../../components/common/Spinner.js";
import { StatusCard } from "../../components/common/StatusMessage.js";
import { Text } from "../../components/common/Text.js";
import { LotList } from "../../components/lots/LotList.js";
import { FilterChips } from "../../components/search/FilterChips.js";
import { SearchBar } from "../../components/search/SearchBar.js";
import { SortMenu } from "../../components/search/SortMenu.js";
import { layout } from "../../constants/theme.js";
import { useOnChange } from "../../hooks/useOnChange.js";
import { useSearch } from "../../hooks/useSearch.js";
import { getOptionLabel } from "../../utils/filterLabels.js";
import { formatCount } from "../../utils/format.js";

const getScreenTitle = ({ industry }) =>
  industry?.length === 1 ? getOptionLabel("industry", industry[0]) : "All lots";

export const ResultsScreen = ({ route }) => {
  const industry = route.params?.industry;
  const { search, searchHash, updateSearch, resultsQuery } = useSearch(
    industry ? { industry: [industry] } : {},
  );
  const listRef = useRef(null);
  useOnChange(searchHash, () =>
    listRef.current?.scrollToOffset({ offset: 0, animated: false }),
  );

  return (
    <Screen isWide title={getScreenTitle(search.filters)}>
      <ScreenTools>
        <SearchBar
          searchText={search.text}
          autoFocus={!industry}
          onSearch={(text) => updateSearch({ text })}
        />
      </ScreenTools>
      <FilterChips
        search={search}
        onChange={(filters) => updateSearch({ filters })}
      />
      <View style={[layout.spaceBetween, layout.gutters]}>
        {resultsQuery.data && resultsQuery.isPlaceholderData ? (
          <Spinner />
        ) : (
          <Text variant="caption" aria-live="polite">
            {resultsQuery.data && formatCount(resultsQuery.total, "lot")}
          </Text>
        )}
        <SortMenu order={search} onChange={updateSearch} />
      </View>
      <LotList
        ref={listRef}
        query={resultsQuery}
        emptyState={
          <StatusCard
            icon="search-outline"
            title="No lots match – clear filters"
          >
            <Button
              title="Clear filters"
              onPress={() => updateSearch({ text: "", filters: {} })}
            />
          </StatusCard>
        }
      />
    </Screen>
  );
};
