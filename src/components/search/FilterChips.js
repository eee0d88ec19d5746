import { useState } from "react";
import { useLocale } from "../../hooks/useLocale.js";
import { getFilterChips } from "../../utils/filterLabels.js";
import { Chip, ChipRow } from "../common/Chip.js";
import { FilterSheet } from "./FilterSheet.js";

/** A chip that opens the filter sheet, followed by a removable chip for each active filter. */
export const FilterChips = ({ search, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const chips = getFilterChips(search.filters, useLocale().getDistanceUnit());

  const handleDone = (filters) => {
    setIsOpen(false);
    onChange(filters);
  };

  return (
    <>
      <ChipRow>
        <Chip
          isFilled
          icon="options-outline"
          title="Filters"
          note={chips.length > 0 && chips.length}
          onPress={() => setIsOpen(true)}
        />
        {chips.map(({ key, label, remainingFilters }) => (
          <Chip
            key={key}
            title={label}
            label={`Remove ${label}`}
            trailingIcon="close"
            onPress={() => onChange(remainingFilters)}
          />
        ))}
      </ChipRow>
      {isOpen && <FilterSheet search={search} onDone={handleDone} />}
    </>
  );
};
