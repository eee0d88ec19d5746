import { useState } from "react";
import { View } from "react-native";
import { COUNTRIES, regionsOf } from "../../../functions/auction/places.js";
import { layout } from "../../constants/theme.js";
import { Chip } from "../common/Chip.js";
import { Sheet } from "../common/Sheet.js";
import { CountryModal } from "./CountryModal.js";
import { PickerField } from "./Field.js";
import { useFormField } from "./Form.js";

/** Pickers for the form's `country` and `region` fields. */
export const FormLocation = ({ form }) => {
  const country = useFormField(form, "country");
  const region = useFormField(form, "region");
  const [openPicker, setOpenPicker] = useState(null);
  const regions = regionsOf(country.value);
  const regionLabel = country.value === "CA" ? "Province" : "State";

  const handleClose = () => setOpenPicker(null);
  const handleSelectCountry = (code) => {
    if (code === country.value) return;
    country.onChange(code);
    region.onChange("");
  };
  const handleSelectRegion = (value) => {
    region.onChange(value);
    handleClose();
  };

  return (
    <>
      <PickerField
        label="Country"
        value={COUNTRIES.find(({ code }) => code === country.value).name}
        onPress={() => setOpenPicker("country")}
      />
      <PickerField
        label={regionLabel}
        value={regions.find(({ value }) => value === region.value)?.label}
        error={region.error}
        onPress={() => setOpenPicker("region")}
      />
      {openPicker === "country" && (
        <CountryModal onSelect={handleSelectCountry} onClose={handleClose} />
      )}
      {openPicker === "region" && (
        <Sheet title={regionLabel} onClose={handleClose}>
          <View role="radiogroup" style={layout.wrap}>
            {regions.map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                title={label}
                checked={value === region.value}
                onPress={() => handleSelectRegion(value)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
};
