import { colors } from "../../constants/theme.js";
import { Icon } from "../common/Icon.js";
import { IconButton } from "../common/IconButton.js";
import { TextField } from "./Field.js";

export const SearchField = (props) => (
  <TextField
    isLabelHidden
    placeholder={props.label}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    leading={<Icon name="search-outline" color={colors.textMuted} />}
    trailing={
      props.value !== "" && (
        <IconButton
          icon="close-circle"
          color={colors.textMuted}
          label="Clear search"
          onPress={() => props.onChangeText("")}
        />
      )
    }
    {...props}
  />
);
