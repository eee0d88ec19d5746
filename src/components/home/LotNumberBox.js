import { useState } from "react";
import { readLotNumber } from "../../../functions/auction/lots.js";
import { colors } from "../../constants/theme.js";
import { useFindLot, useOpenLot } from "../../hooks/useLot.js";
import { Button } from "../common/Button.js";
import { Icon } from "../common/Icon.js";
import { TextField } from "../forms/Field.js";

export const LotNumberBox = () => {
  const [text, setText] = useState("");
  const [error, setError] = useState(null);
  const { mutate: findLot, isPending } = useFindLot();
  const openLot = useOpenLot();

  const handleChangeText = (nextText) => {
    setText(nextText);
    setError(null);
  };
  const handleResult = (lot) => {
    if (lot) {
      setText("");
      openLot(lot);
    } else {
      setError("No lot with that number");
    }
  };
  const handleSubmit = () => {
    if (readLotNumber(text)) {
      setError(null);
      findLot(text, {
        onSuccess: handleResult,
        onError: ({ message }) => setError(message),
      });
    } else {
      setError("Enter a lot number");
    }
  };

  return (
    <TextField
      isLabelHidden
      label="Lot number"
      placeholder="Lot number"
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="search"
      value={text}
      error={error}
      onChangeText={handleChangeText}
      onSubmitEditing={handleSubmit}
      leading={<Icon name="pricetag-outline" color={colors.textMuted} />}
      trailing={
        <Button
          isCompact
          title="Find"
          isLoading={isPending}
          onPress={handleSubmit}
        />
      }
    />
  );
};
