import notifee, { EventType } from "@notifee/react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Sentry from "@sentry/react-native";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { initializeAuth } from "firebase/auth";
import { Linking, Platform, Share } from "react-native";
import { createNotifeeNotifier } from "../../src/services/alerts/notifeeNotifier.js";
import { LOT } from "./fixtures.js";
import { pressByLabel, renderApp, renderLotDetail } from "./renderApp.js";

test("Sentry starts with the release from expo-constants and without personal data", () => {
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({
      release: "hammerday@1.0.0",
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
    }),
  );
});

test("Auth persists the session in AsyncStorage", () => {
  const [[, { persistence }]] = initializeAuth.mock.calls;
  expect(persistence.storage).toBe(AsyncStorage);
});

test("Directions puts a Google Maps marker at the lot's coordinates", async () => {
  await renderLotDetail();

  await pressByLabel("Directions");

  await screen.findByText("Open in maps");
  expect(screen.UNSAFE_getByType("MapView").props.provider).toBe("google");
  expect(screen.UNSAFE_getByType("Marker").props.coordinate).toEqual({
    latitude: LOT.lat,
    longitude: LOT.lng,
  });
});

test('"Open in maps" opens the platform\'s navigation URL', async () => {
  await renderLotDetail();
  await pressByLabel("Directions");

  await pressByLabel("Open in maps");

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: "https://maps.apple.com/?daddr=40.6995,-99.0815",
      android:
        "https://www.google.com/maps/dir/?api=1&destination=40.6995,-99.0815&travelmode=driving&dir_action=navigate",
    }),
  );
});

test('"Call seller" opens the dialler', async () => {
  await renderLotDetail();
  await screen.findByText("Sample Equipment");

  await pressByLabel("Call seller");

  expect(Linking.openURL).toHaveBeenLastCalledWith("tel:+13085550100");
});

test('"Share" opens the share sheet with a universal link', async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
  await renderLotDetail();

  await pressByLabel("Share");

  expect(Share.share).toHaveBeenCalledWith({
    message:
      "Lot 4412 on Hammerday: 2019 John Deere 8320R\nhttps://go.example.com/lot/lot-1",
  });
});

test("the system back action closes the Bid Sheet", async () => {
  await renderLotDetail();
  await pressByLabel("Set max bid");

  fireEvent(await screen.findByText("Bid next amount"), "requestClose");

  expect(screen.queryByText("Bid next amount")).toBeNull();
});

test("pressing a system notification opens its lot", async () => {
  await renderApp();
  const [[handleEvent]] = notifee.onForegroundEvent.mock.calls;
  const notification = {
    id: "alert-1",
    data: {
      push: JSON.stringify({ id: "alert-1", type: "outbid", lotId: LOT.id }),
    },
  };

  await act(() =>
    handleEvent({ type: EventType.PRESS, detail: { notification } }),
  );

  expect(await screen.findByLabelText("Bid US$2,100")).toBeOnTheScreen();
});

test("notification text is escaped where the platform parses it as HTML", async () => {
  await createNotifeeNotifier().displayNotification({
    id: "alert-1",
    title: "Outbid",
    body: "<b>R&D</b>",
  });

  const [[{ body }]] = notifee.displayNotification.mock.calls;
  expect(body).toBe(
    Platform.select({
      ios: "<b>R&D</b>",
      android: "&lt;b&gt;R&amp;D&lt;/b&gt;",
    }),
  );
});
