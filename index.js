import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import * as Linking from "expo-linking";
import { getReactNativePersistence } from "firebase/auth";
import { App } from "./App.js";
import { GoogleMap } from "./src/components/directions/GoogleMap.js";
import { createNotifeeNotifier } from "./src/services/alerts/notifeeNotifier.js";
import { startSentryReporter } from "./src/services/crashes/sentryReporter.js";
import { connectFirebase } from "./src/services/firebase/connectFirebase.js";
import {
  encodeMediaKey,
  fetchMediaRecords,
} from "./src/services/media/mediaStore.js";

// app.config.js fills `extra` from environment variables.
const settings = Constants.expoConfig.extra;

const crashReporter = startSentryReporter(settings.sentryDsn);
const firebase = connectFirebase(
  settings.firebase,
  getReactNativePersistence(AsyncStorage),
);

const services = {
  firebase,
  crashReporter,
  mediaStore: {
    getUrl: (key) => `${settings.mediaUrl}/${encodeMediaKey(key)}`,
    list: (lotId) => fetchMediaRecords(firebase.db, lotId),
  },
  // Replace with the operator's `PushGateway`: see docs/going-live.md.
  pushGateway: null,
  notifier: createNotifeeNotifier(),
  MapView: GoogleMap,
  openUrl: Linking.openURL,
  linkPrefix: settings.linkHost
    ? `https://${settings.linkHost}/`
    : Linking.createURL(""),
};

registerRootComponent(() => <App services={services} />);
