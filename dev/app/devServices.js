import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import * as Linking from "expo-linking";
import {
  browserLocalPersistence,
  getReactNativePersistence,
} from "firebase/auth";
import { Platform } from "react-native";
import {
  encodeMediaKey,
  fetchMediaRecords,
} from "../../src/services/media/mediaStore.js";
import { portsAt } from "../settings.js";
import { bannerNotifier } from "./bannerNotifier.js";
import { connectToEmulators } from "./connectToEmulators.js";
import { OutlineMap } from "./OutlineMap.js";
import { createRelayGateway } from "./relayGateway.js";

const isWeb = Platform.OS === "web";

/** Rejects `tel:` URLs on the web, where `Linking.openURL` resolves even without a dialler. */
const openUrl = (url) =>
  isWeb && url.startsWith("tel:")
    ? Promise.reject(new Error(`No handler for URL ${url}`))
    : Linking.openURL(url);

/** Creates the app's services for the emulators, in a browser or on a phone on the same network. */
export const createDevServices = () => {
  const { origin, hostname } = new URL(
    isWeb ? location.href : `http://${Constants.expoConfig.hostUri}`,
  );
  // The emulators listen on IPv4, and "localhost" tries IPv6 first.
  const host = hostname === "localhost" ? "127.0.0.1" : hostname;
  const ports = portsAt(
    globalThis.hammerdayPortOffset ?? process.env.EXPO_PUBLIC_PORT_OFFSET,
  );
  const firebase = connectToEmulators(
    host,
    ports,
    isWeb ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
  );

  return {
    firebase,
    crashReporter: { reportError: console.error },
    mediaStore: {
      getUrl: (key) => `${origin}/media/${encodeMediaKey(key)}`,
      list: (lotId) => fetchMediaRecords(firebase.db, lotId),
    },
    pushGateway: createRelayGateway(`http://${host}:${ports.push}`),
    notifier: bannerNotifier,
    MapView: OutlineMap,
    openUrl,
    linkPrefix: isWeb ? `${origin}/` : Linking.createURL("/"),
  };
};
