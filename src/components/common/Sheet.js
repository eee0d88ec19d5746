import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, layout, radius, size, space } from "../../constants/theme.js";
import { IconButton } from "./IconButton.js";
import { Text } from "./Text.js";

const FULL_HEIGHT_SNAP_POINTS = ["94%"];
const ANIMATION_CONFIG = { duration: 180 };

const Backdrop = (props) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    accessibilityLabel="Dismiss"
  />
);

const Background = ({ style }) => <View style={[style, styles.surface]} />;

const Handle = () => (
  <View style={styles.handleArea}>
    <View style={styles.handle} />
  </View>
);

/**
 * A bottom sheet, visible while mounted. It sizes to its content unless `isFullHeight` is set,
 * which `footer` requires. The `Modal` handles Android's back button and traps screen reader focus.
 */
export const Sheet = ({
  title,
  header,
  isFullHeight,
  footer,
  onClose,
  children,
}) => {
  const { top, bottom } = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: bottom + space.md };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          topInset={top}
          animationConfigs={ANIMATION_CONFIG}
          keyboardBlurBehavior="restore"
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, bottomPadding]}>
              <View style={layout.row}>
                {header ?? (
                  <Text variant="title" role="heading" style={layout.fill}>
                    {title}
                  </Text>
                )}
                <IconButton
                  icon="close"
                  tone="neutral"
                  label="Close"
                  onPress={onClose}
                />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
          {footer && (
            <View style={[styles.content, styles.footer, bottomPadding]}>
              {footer}
            </View>
          )}
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  surface: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  handleArea: { ...layout.center, height: space.xl },
  handle: {
    width: size.touchTarget,
    height: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  content: { ...layout.column, ...layout.gutters, ...layout.stack },
  footer: {
    paddingTop: space.md,
    borderTopWidth: size.border,
    borderTopColor: colors.border,
  },
});
