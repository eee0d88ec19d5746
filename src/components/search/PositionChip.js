import { useState } from "react";
import { StyleSheet } from "react-native";
import { useRequestPosition } from "../../hooks/usePosition.js";
import { Chip } from "../common/Chip.js";
import { Field } from "../forms/Field.js";

/** A chip that requests the device's position, and calls `onPress` only if it is available. */
export const PositionChip = ({ onPress, ...props }) => {
  const requestPosition = useRequestPosition();
  const [isDenied, setIsDenied] = useState(false);

  const handlePress = async () => {
    const position = await requestPosition();
    setIsDenied(!position);
    if (position) onPress();
  };

  return (
    <Field
      error={isDenied && "Allow location in Settings to use this"}
      style={styles.field}
    >
      <Chip role="radio" onPress={handlePress} {...props} />
    </Field>
  );
};

const styles = StyleSheet.create({ field: { alignItems: "flex-start" } });
