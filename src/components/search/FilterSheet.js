import { useState } from "react";
import { View } from "react-native";
import { LIST_FILTERS } from "../../../functions/auction/searchOptions.js";
import { layout } from "../../constants/theme.js";
import { useFacets } from "../../hooks/useLotLists.js";
import { useSearchRequest } from "../../hooks/useSearch.js";
import { FILTER_TITLES } from "../../utils/filterLabels.js";
import { isFieldApplicable, setFilter } from "../../utils/filters.js";
import { formatCount } from "../../utils/format.js";
import { Button } from "../common/Button.js";
import { Sheet } from "../common/Sheet.js";
import { InlineQueryFallback } from "../common/QueryFallback.js";
import { FacetFilter } from "./FacetFilter.js";
import { DistanceFilter } from "./DistanceFilter.js";
import { RangeFilter } from "./RangeFilter.js";

/** Shows the filters that apply to the selected industries, with facet counts. Closing it applies them. */
export const FilterSheet = ({ search, onDone }) => {
  const [filters, setFilters] = useState(search.filters);
  const [resetCount, setResetCount] = useState(0);
  const facetsQuery = useFacets(
    useSearchRequest({ text: search.text, filters }),
  );
  const hasCurrentTotal = facetsQuery.data && !facetsQuery.isPlaceholderData;

  const getFieldProps = (field) => ({
    field,
    value: filters[field],
    onChange: (value) =>
      setFilters((current) => setFilter(current, field, value)),
  });
  const handleDone = () => onDone(filters);
  const handleClear = () => {
    setFilters({});
    setResetCount(resetCount + 1);
  };

  return (
    <Sheet
      isFullHeight
      title="Filters"
      onClose={handleDone}
      footer={
        <View style={layout.row}>
          <Button variant="outline" title="Clear all" onPress={handleClear} />
          <Button
            title={`Show ${hasCurrentTotal ? formatCount(facetsQuery.data.total, "lot") : "lots"}`}
            onPress={handleDone}
            style={layout.fill}
          />
        </View>
      }
    >
      {!facetsQuery.data && <InlineQueryFallback query={facetsQuery} />}
      {Object.keys(FILTER_TITLES)
        .filter((field) => isFieldApplicable(field, filters))
        .map((field) =>
          LIST_FILTERS.includes(field) ? (
            <FacetFilter
              key={field}
              facet={facetsQuery.data?.facets[field]}
              {...getFieldProps(field)}
            />
          ) : (
            <RangeFilter key={field + resetCount} {...getFieldProps(field)} />
          ),
        )}
      <DistanceFilter {...getFieldProps("withinKm")} />
    </Sheet>
  );
};
