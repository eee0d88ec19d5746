import { upperFirst } from "es-toolkit/string";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SORTS } from "../../../functions/auction/searchOptions.js";
import {
  NEAREST_ORDER,
  SORT_LABELS,
  getOrderLabel,
} from "../../constants/sortOrders.js";
import { layout } from "../../constants/theme.js";
import { Button } from "../common/Button.js";
import { Chip } from "../common/Chip.js";
import { Sheet } from "../common/Sheet.js";
import { Text } from "../common/Text.js";
import { PositionChip } from "./PositionChip.js";

const SortRow = ({ name, children }) => (
  <View style={layout.spaceBetween}>
    <Text variant="strong">{name}</Text>
    <View style={layout.wrap}>{children}</View>
  </View>
);

/** A button that shows the current `order` and opens the list of sort orders. */
export const SortMenu = ({ order, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);

  const getChipProps = (option) => ({
    role: "radio",
    label: getOrderLabel(option),
    checked: option.sort === order.sort && option.direction === order.direction,
    onPress: () => {
      setIsOpen(false);
      onChange(option);
    },
  });

  return (
    <>
      <Button
        isCompact
        variant="text"
        icon="swap-vertical"
        title={getOrderLabel(order)}
        label={`Sort: ${getOrderLabel(order)}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <Sheet title="Sort by" onClose={() => setIsOpen(false)}>
          {SORTS.map((sort) => (
            <SortRow key={sort} name={SORT_LABELS[sort].name}>
              {["asc", "desc"].map((direction) => (
                <Chip
                  key={direction}
                  title={upperFirst(SORT_LABELS[sort][direction])}
                  {...getChipProps({ sort, direction })}
                />
              ))}
            </SortRow>
          ))}
          <SortRow name="Distance">
            <PositionChip
              title={getOrderLabel(NEAREST_ORDER)}
              {...getChipProps(NEAREST_ORDER)}
            />
          </SortRow>
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: { ...layout.shrink, paddingHorizontal: 0 },
});
