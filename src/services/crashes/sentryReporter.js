import * as Sentry from "@sentry/react-native";
import Constants from "expo-constants";
import { redactEvent } from "./redactEvent.js";

/** Initializes Sentry and returns the crash reporter. Sentry sends nothing if `dsn` is empty. */
export const startSentryReporter = (dsn) => {
  const { slug, version } = Constants.expoConfig;
  Sentry.init({
    dsn,
    release: `${slug}@${version}`,
    sendDefaultPii: false,
    // Breadcrumbs would record console output, touches and request URLs.
    maxBreadcrumbs: 0,
    // A native crash is sent at the next launch, so one event is cached. Older events are dropped.
    maxCacheItems: 1,
    enableAutoSessionTracking: false,
    beforeSend: redactEvent,
  });
  return { reportError: (error) => Sentry.captureException(error) };
};
