import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useState } from "react";
import { View } from "react-native";
import { layout } from "../../constants/theme.js";
import { FILTER_TITLES } from "../../utils/filterLabels.js";
import { parseRange } from "../../utils/filters.js";
import { Text } from "../common/Text.js";
import { Field, TextField } from "../forms/Field.js";
import { FilterSection } from "./FilterSection.js";

const BOUND_LABELS = { min: "From", max: "To" };

export const RangeFilter = ({ field, value, onChange }) => {
  const [inputs, setInputs] = useState({
    min: String(value?.min ?? ""),
    max: String(value?.max ?? ""),
  });
  const title = FILTER_TITLES[field];

  const handleChange = (nextInputs) => {
    setInputs(nextInputs);
    onChange(parseRange(nextInputs).range);
  };

  return (
    <FilterSection title={title}>
      <Field error={parseRange(inputs).error}>
        <View style={layout.row}>
          {Object.entries(BOUND_LABELS).map(([bound, boundLabel]) => (
            <TextField
              key={bound}
              isLabelHidden
              Input={BottomSheetTextInput}
              label={`${title} ${boundLabel.toLowerCase()}`}
              placeholder={boundLabel}
              inputMode="numeric"
              maxLength={12}
              value={inputs[bound]}
              onChangeText={(text) =>
                handleChange({ ...inputs, [bound]: text })
              }
              style={layout.fill}
            />
          ))}
        </View>
      </Field>
      {field === "price" && (
        <Text variant="caption">
          {"In each lot's own currency, US$ or CA$."}
        </Text>
      )}
    </FilterSection>
  );
};
