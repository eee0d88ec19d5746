import { Barlow_500Medium } from "@expo-google-fonts/barlow/500Medium";
import { Barlow_700Bold } from "@expo-google-fonts/barlow/700Bold";
import { Barlow_800ExtraBold } from "@expo-google-fonts/barlow/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useIsRestoring } from "@tanstack/react-query";
import { useFonts } from "expo-font";

/** Returns true once the fonts and the persisted cache have loaded or failed. Neither uses the network. */
export const useIsAppReady = () => {
  const isRestoring = useIsRestoring();
  const [areFontsLoaded, fontError] = useFonts({
    ...Ionicons.font,
    Barlow_500Medium,
    Barlow_700Bold,
    Barlow_800ExtraBold,
  });
  return !isRestoring && (areFontsLoaded || Boolean(fontError));
};
