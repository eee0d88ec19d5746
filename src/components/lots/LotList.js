import { View, useWindowDimensions } from "react-native";
import { layout, size } from "../../constants/theme.js";
import { List } from "../common/List.js";
import { LotCard, LotCardSkeleton } from "./LotCard.js";

const renderCard = (lot) => <LotCard initialLot={lot} />;

const SKELETON = (
  <View style={layout.stack}>
    <LotCardSkeleton />
    <LotCardSkeleton />
    <LotCardSkeleton />
  </View>
);

/** A list of lot cards, in one column on a phone and two on a tablet. */
export const LotList = (props) => {
  const numColumns =
    useWindowDimensions().width >= size.tabletBreakpoint ? 2 : 1;
  return (
    <List
      testID="lot-list"
      numColumns={numColumns}
      renderRow={renderCard}
      skeleton={SKELETON}
      {...props}
    />
  );
};
