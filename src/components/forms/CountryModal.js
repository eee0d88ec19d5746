import { StyleSheet } from "react-native";
import { CountryPicker } from "react-native-country-codes-picker";
import { COUNTRIES } from "../../../functions/auction/places.js";
import {
  colors,
  layout,
  radius,
  size,
  space,
  typography,
} from "../../constants/theme.js";
import { Text } from "../common/Text.js";
import { Touchable } from "../common/Touchable.js";

const COUNTRY_CODES = COUNTRIES.map(({ code }) => code);

const CountryRow = ({ item, name, onPress }) => (
  <Touchable label={name} onPress={onPress} style={styles.row}>
    <Text variant="title">{item.flag}</Text>
    <Text variant="heading" style={layout.fill}>
      {name}
    </Text>
    <Text color={colors.textMuted}>{item.dial_code}</Text>
  </Touchable>
);

/** Selects a supported country, for an address or a dial code. */
export const CountryModal = ({ onSelect, onClose }) => (
  <CountryPicker
    show
    lang="en"
    showOnly={COUNTRY_CODES}
    enableModalAvoiding
    itemTemplate={CountryRow}
    inputPlaceholder="Find a country"
    inputPlaceholderTextColor={colors.textMuted}
    searchMessage="We serve the US, Canada and Mexico"
    pickerButtonOnPress={({ code }) => {
      onSelect(code);
      onClose();
    }}
    onBackdropPress={onClose}
    onRequestClose={onClose}
    style={styles}
  />
);

const styles = StyleSheet.create({
  modal: {
    height: 6 * size.control,
    padding: space.lg,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  textInput: {
    height: size.control,
    fontFamily: typography.input.fontFamily,
    backgroundColor: colors.background,
  },
  row: { ...layout.row, minHeight: size.control },
});
