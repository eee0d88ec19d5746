import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useState } from "react";
import { Keyboard } from "react-native";
import { bidRefusal } from "../../../functions/auction/bidRefusals.js";
import {
  CURRENCY_SIGNS,
  formatMoney,
  parseAmount,
} from "../../../functions/auction/money.js";
import { useOwnBid } from "../../hooks/useMyBids.js";
import { useClock } from "../../hooks/useServerTime.js";
import { Button } from "../common/Button.js";
import { Text } from "../common/Text.js";
import { TextField } from "../forms/Field.js";

/** Holds the input state locally, so a keystroke does not re-render the sheet. */
export const MaxBidForm = ({ lot, isPrimaryAction, onSubmit }) => {
  const clock = useClock();
  const ownMax = useOwnBid(lot.id)?.amount ?? 0;
  const [text, setText] = useState("");
  const [error, setError] = useState(null);

  const handleChangeText = (nextText) => {
    setText(nextText);
    setError(null);
  };
  const handleSubmit = () => {
    const { amount, problem: parseError } = parseAmount(text);
    const refusal = bidRefusal(
      lot,
      {},
      { type: "max", amount, arrivedAt: clock.now() },
      ownMax,
    );
    if (parseError || refusal) {
      setError(parseError ?? refusal.message);
      return;
    }
    Keyboard.dismiss();
    onSubmit({ type: "max", amount });
  };

  return (
    <>
      <TextField
        Input={BottomSheetTextInput}
        label="Your max bid"
        placeholder="The most you'd pay"
        inputMode="numeric"
        leading={<Text variant="heading">{CURRENCY_SIGNS[lot.currency]}</Text>}
        value={text}
        error={error}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      <Text variant="caption">
        {ownMax > 0 && `Your max is ${formatMoney(ownMax, lot.currency)}. `}
        Nobody else can see your max.
      </Text>
      <Button
        variant={isPrimaryAction ? "solid" : "outline"}
        title="Set max bid"
        onPress={handleSubmit}
      />
    </>
  );
};
