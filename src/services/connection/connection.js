import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { debounce } from "es-toolkit/function";
import { withTimeout } from "es-toolkit/promise";
import { httpsCallable } from "firebase/functions";
import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";
import { createStorageItem } from "../device/storage.js";
import {
  NETWORK_ERROR_MESSAGE,
  REQUEST_TIMEOUT_MS,
} from "./networkConstants.js";

const ONLINE_POLL_INTERVAL_MS = 30_000;
const OFFLINE_POLL_INTERVAL_MS = 3_000;

/** NetInfo emits several events for one network change. */
const NETWORK_EVENT_DEBOUNCE_MS = 20;

/** The Functions SDK appends the HTTP status, such as " [400]", to the server's message. */
const HTTP_STATUS_SUFFIX = / \[\d+\]$/;

const clockSkewItem = createStorageItem("clockSkew");

/**
 * Calls Cloud Functions and tracks server reachability in `onlineStore`. NetInfo only triggers a
 * check, because a phone can have Wi-Fi and no route to the server. `onReconnect` runs when the
 * server becomes reachable again or the app returns to the foreground.
 */
export const createConnection = ({ functions, clock, onReconnect }) => {
  const onlineStore = createStore(() => true);
  let responseCount = 0;
  let pollTimer;
  let isMonitoring = false;

  /** Rejects with `error.details` if the server refused, and without it if no response arrived. */
  const sendRequest = async (functionName, data) => {
    const finishSync = clock.startSync();
    const recordResponse = ({ serverTime }) => {
      responseCount += 1;
      finishSync(serverTime);
      onlineStore.setState(true);
    };
    try {
      // The SDK's `timeout` option excludes the time spent refreshing the ID token.
      const response = await withTimeout(
        () => httpsCallable(functions, functionName)(data),
        REQUEST_TIMEOUT_MS,
      );
      recordResponse(response.data);
      return response.data;
    } catch (error) {
      if (!error.details?.reason)
        throw new Error(NETWORK_ERROR_MESSAGE, { cause: error });
      recordResponse(error.details);
      error.message = error.message.replace(HTTP_STATUS_SUFFIX, "");
      throw error;
    }
  };

  const scheduleNextCheck = () => {
    clearTimeout(pollTimer);
    if (!isMonitoring || !focusManager.isFocused()) return;
    const intervalMs = onlineStore.getState()
      ? ONLINE_POLL_INTERVAL_MS
      : OFFLINE_POLL_INTERVAL_MS;
    pollTimer = setTimeout(checkReachability, intervalMs);
  };

  const checkReachability = async () => {
    const initialResponseCount = responseCount;
    await Promise.allSettled([sendRequest("getServerTime")]);
    // A response to any concurrent request also proves that the server is reachable.
    const isReachable = responseCount > initialResponseCount;
    onlineStore.setState(isReachable);
    scheduleNextCheck();
    if (isReachable) await clockSkewItem.write(clock.getSkewMs());
  };

  const callFunction = async (functionName, data) => {
    try {
      return await sendRequest(functionName, data);
    } catch (error) {
      if (!error.details) checkReachability();
      throw error;
    }
  };

  const handleAppStateChange = (appState) => {
    const isForeground = appState !== "background";
    if (isForeground === focusManager.isFocused()) return;
    focusManager.setFocused(isForeground);
    if (isForeground) {
      clock.handleForeground();
      onReconnect();
      checkReachability();
    } else {
      clock.handleBackground();
    }
  };

  const handleOnlineChange = (isOnline) => {
    onlineManager.setOnline(isOnline);
    if (isOnline) onReconnect();
  };

  const restoreClockSkew = async () => {
    const skewMs = await clockSkewItem.read();
    if (Number.isFinite(skewMs)) clock.restoreSkew(skewMs);
  };

  /** Returns a function that stops monitoring. */
  const startMonitoring = () => {
    isMonitoring = true;
    focusManager.setFocused(true);
    restoreClockSkew();
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const handleNetworkChange = debounce(
      checkReachability,
      NETWORK_EVENT_DEBOUNCE_MS,
    );
    // NetInfo calls a new listener immediately, which runs the first check.
    const unsubscribeNetInfo = NetInfo.addEventListener(handleNetworkChange);
    const unsubscribeOnline = onlineStore.subscribe(handleOnlineChange);
    const appStateSubscription = AppState.addEventListener(
      "change",
      handleAppStateChange,
    );
    return () => {
      isMonitoring = false;
      clearTimeout(pollTimer);
      unsubscribeNetInfo();
      handleNetworkChange.cancel();
      unsubscribeOnline();
      appStateSubscription.remove();
    };
  };

  return { onlineStore, callFunction, checkReachability, startMonitoring };
};
