import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { colors, layout, size, space } from "../../constants/theme.js";
import { Button } from "./Button.js";
import { StatusCard } from "./StatusMessage.js";

/** A confirmation dialog, visible while mounted. `children` holds the confirm button. */
export const Dialog = ({ cancelTitle, onCancel, children, ...statusProps }) => (
  <Modal
    transparent
    statusBarTranslucent
    aria-label={statusProps.title}
    onRequestClose={onCancel}
  >
    <ScrollView contentContainerStyle={styles.overlay}>
      <View style={styles.dialog}>
        <StatusCard {...statusProps}>
          <View style={layout.stack}>
            {children}
            <Button variant="outline" title={cancelTitle} onPress={onCancel} />
          </View>
        </StatusCard>
      </View>
    </ScrollView>
  </Modal>
);

const styles = StyleSheet.create({
  overlay: {
    ...layout.center,
    flexGrow: 1,
    padding: space.xl,
    backgroundColor: colors.overlay,
  },
  dialog: { width: "100%", maxWidth: size.dialogMaxWidth },
});
