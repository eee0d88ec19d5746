import * as Location from "expo-location";

/**
 * Resolves to the device's `{ lat, lng }`, or null if permission is denied or no fix is available.
 * System prompts are shown only if `canPrompt` is true.
 */
export const getDevicePosition = async ({ canPrompt }) => {
  try {
    const { granted } = canPrompt
      ? await Location.requestForegroundPermissionsAsync()
      : await Location.getForegroundPermissionsAsync();
    if (!granted) return null;
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: canPrompt,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
};
