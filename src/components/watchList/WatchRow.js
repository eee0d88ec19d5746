import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { colors, layout, radius, size, space } from "../../constants/theme.js";
import { useIsOnline } from "../../hooks/useConnection.js";
import { useWatch } from "../../hooks/useWatches.js";
import { Icon } from "../common/Icon.js";
import { Text } from "../common/Text.js";
import { LotCard } from "../lots/LotCard.js";

const renderRemoveAction = () => (
  <View aria-hidden style={styles.remove}>
    <Icon name="trash-outline" color={colors.textInverse} />
    <Text variant="label" color={colors.textInverse}>
      Remove
    </Text>
  </View>
);

/** A lot card that removes its watch on a left swipe. */
export const WatchRow = ({ lotId }) => {
  const swipeableRef = useRef(null);
  // Prevents the release of a swipe from also pressing the card.
  const isSwipingRef = useRef(false);
  const isOnline = useIsOnline();
  const { toggleWatch } = useWatch(lotId);

  const handleOpen = () => {
    toggleWatch();
    swipeableRef.current?.close();
  };

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isOnline}
      renderRightActions={renderRemoveAction}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableOpen={handleOpen}
      containerStyle={styles.row}
    >
      <LotCard lotId={lotId} canOpen={() => !isSwipingRef.current} />
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  row: { overflow: "visible" },
  remove: {
    ...layout.center,
    width: size.photo,
    marginLeft: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.red,
  },
});
