import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { sortBy, unionBy, xor } from "es-toolkit/array";
import { deburr } from "es-toolkit/string";
import { useState } from "react";
import { View } from "react-native";
import { formatNumber } from "../../../functions/auction/money.js";
import { layout } from "../../constants/theme.js";
import { FILTER_TITLES, getOptionLabel } from "../../utils/filterLabels.js";
import { formatCount } from "../../utils/format.js";
import { Button } from "../common/Button.js";
import { Chip } from "../common/Chip.js";
import { SearchField } from "../forms/SearchField.js";
import { FilterSection } from "./FilterSection.js";

const COLLAPSED_OPTION_COUNT = 6;
const EXPANDED_OPTION_COUNT = 50;

const normalizeText = (text) => deburr(text).trim().toLowerCase();

/** Returns the `facet` entries, plus selected values with no matches, by descending count. */
const buildOptions = (field, facet, selectedValues) => {
  const selectedEntries = selectedValues.map((value) => ({ value, count: 0 }));
  const options = unionBy(facet, selectedEntries, ({ value }) => value).map(
    (entry) => ({
      ...entry,
      label: getOptionLabel(field, entry.value),
    }),
  );
  return sortBy(options, [({ count }) => -count, "label"]);
};

/** A multi-select over one facet. A long list starts collapsed and becomes searchable when expanded. */
export const FacetFilter = ({
  field,
  facet,
  value: selectedValues = [],
  onChange,
}) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const [searchText, setSearchText] = useState("");
  const options = facet ? buildOptions(field, facet, selectedValues) : [];
  if (options.length === 0) return null;

  const title = FILTER_TITLES[field];
  const optionLimit = isExpanded
    ? EXPANDED_OPTION_COUNT
    : COLLAPSED_OPTION_COUNT;
  const visibleOptions = options
    .filter(({ label }) =>
      normalizeText(label).includes(normalizeText(searchText)),
    )
    .filter(
      ({ value }, index) =>
        index < optionLimit || selectedValues.includes(value),
    );
  const hiddenCount = options.length - visibleOptions.length;

  return (
    <FilterSection title={title}>
      {isExpanded && (
        <SearchField
          Input={BottomSheetTextInput}
          label={`Find a ${title.toLowerCase()}`}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <View style={layout.wrap}>
        {visibleOptions.map(({ value, label, count }) => (
          <Chip
            key={value}
            title={label}
            note={formatNumber(count)}
            label={`${label}, ${formatCount(count, "lot")}`}
            checked={selectedValues.includes(value)}
            onPress={() => onChange(xor(selectedValues, [value]))}
          />
        ))}
        {!isExpanded && hiddenCount > 0 && (
          <Button
            isCompact
            variant="text"
            title={`${hiddenCount} more`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </FilterSection>
  );
};
