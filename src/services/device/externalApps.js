import { setStringAsync } from "expo-clipboard";
import { Platform, Share } from "react-native";

/** Awaits `openPromise`, and copies `fallbackText` to the clipboard if it rejects. */
const copyOnFailure = async (openPromise, fallbackText) => {
  try {
    await openPromise;
    return { wasCopied: false };
  } catch {
    return { wasCopied: await setStringAsync(fallbackText) };
  }
};

// `canOpenURL("tel:")` returns false on Android 11 and later, so the URL is opened unchecked.
export const dialPhone = ({ openUrl }, phone) =>
  copyOnFailure(openUrl(`tel:${phone.replace(/[^+\d]/g, "")}`), phone);

export const shareLotLink = ({ linkPrefix }, lotId, caption) => {
  const url = `${linkPrefix}lot/${encodeURIComponent(lotId)}`;
  return copyOnFailure(Share.share({ message: `${caption}\n${url}` }), url);
};

export const openNavigationApp = ({ openUrl }, { lat, lng }) => {
  const destination = `${Number(lat)},${Number(lng)}`;
  return openUrl(
    Platform.OS === "ios"
      ? `https://maps.apple.com/?daddr=${destination}`
      : `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=driving&dir_action=navigate`,
  );
};
