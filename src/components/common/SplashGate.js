import { Image, StyleSheet, View } from "react-native";
import splashIcon from "../../../assets/splash-icon.png";
import { colors, layout, size } from "../../constants/theme.js";
import { useIsAppReady } from "../../hooks/useIsAppReady.js";

/** Renders a copy of the native splash screen until the app is ready. */
export const SplashGate = ({ children }) =>
  useIsAppReady() ? (
    children
  ) : (
    <View style={styles.splash}>
      <Image
        source={splashIcon}
        aria-label="Hammerday is loading"
        style={styles.icon}
      />
    </View>
  );

const styles = StyleSheet.create({
  splash: {
    ...layout.fill,
    ...layout.center,
    backgroundColor: colors.greenDeep,
  },
  icon: { width: size.splashIcon, height: size.splashIcon },
});
