import { useState } from "react";
import { StyleSheet } from "react-native";
import { countryCodes } from "react-native-country-codes-picker";
import MaskInput from "react-native-mask-input";
import { parsePhone, splitPhone } from "../../../functions/auction/phones.js";
import { colors, layout, size, space } from "../../constants/theme.js";
import { useOnChange } from "../../hooks/useOnChange.js";
import { getPhoneMask } from "../../utils/masks.js";
import { Icon } from "../common/Icon.js";
import { Text } from "../common/Text.js";
import { Touchable } from "../common/Touchable.js";
import { CountryModal } from "./CountryModal.js";
import { TextField } from "./Field.js";
import { useFormField } from "./Form.js";

/** A phone input. Its dial code follows the form's `country` field until the user selects one. */
export const FormPhone = ({ form }) => {
  const phone = useFormField(form, "phone");
  const profileCountry = useFormField(form, "country").value;
  const [{ country = profileCountry, digits }, setInput] = useState(() =>
    splitPhone(phone.value),
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { flag, dial_code: dialCode } = countryCodes.find(
    ({ code }) => code === country,
  );

  const updateInput = (changes) =>
    setInput((input) => ({ ...input, ...changes }));
  const phoneNumber = parsePhone(digits, country) ?? digits;
  useOnChange(phoneNumber, () => phone.onChange(phoneNumber));

  return (
    <>
      <TextField
        Input={MaskInput}
        mask={getPhoneMask}
        label="Phone"
        placeholder=""
        inputMode="tel"
        autoComplete="tel"
        value={digits}
        error={phone.error}
        onChangeText={(text) => updateInput({ digits: text })}
        leading={
          <Touchable
            label={`Dial code ${dialCode}`}
            onPress={() => setIsPickerOpen(true)}
            style={styles.dialCode}
          >
            <Text variant="heading">
              {flag} {dialCode}
            </Text>
            <Icon
              name="chevron-down"
              size={size.iconSmall}
              color={colors.textMuted}
            />
          </Touchable>
        }
      />
      {isPickerOpen && (
        <CountryModal
          onSelect={(code) => updateInput({ country: code })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  dialCode: { ...layout.row, gap: space.xs, paddingRight: space.xs },
});
