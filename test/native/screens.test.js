import { act, screen } from "@testing-library/react-native";
import { httpsCallable } from "firebase/functions";
import { RefreshControl } from "react-native";
import * as lots from "../../functions/auction/lots.js";
import { pressByLabel, renderApp, renderLotDetail } from "./renderApp.js";

const COUNTDOWN_PATTERN = /^\d+m \d\ds$/;

test("Home renders the countdown", async () => {
  await renderApp();

  expect(screen.getByRole("timer")).toHaveTextContent(/\d+m\s+\d\ds/);
});

test.each([
  ["Results", "Farming, 1 lot", "2019 John Deere 8320R"],
  ["My Bids", /^My Bids/, "Your max US$2,000"],
  ["The Watch List", "Watch List", "US$2,050"],
  ["Messages", "Messages", "It starts cold."],
  ["Account", "Account", "Sample Bidder"],
  ["Alerts", "Alerts", "No alerts yet"],
])("%s renders its data", async (screenName, linkLabel, expectedText) => {
  await renderApp();

  await pressByLabel(linkLabel);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ["the Bid Sheet's amount step", "Set max bid", "Bid next amount"],
  ["the Bid Sheet's confirm step", "Bid US$2,100", "no buyer's fee"],
  ["the thread", "Message seller", "Does it start cold?"],
  ["the full-screen gallery", "View full screen", "1 of 1"],
  ["Directions", "Directions", "Open in maps"],
])("Lot Detail opens %s", async (screenName, linkLabel, expectedText) => {
  await renderLotDetail();

  await pressByLabel(linkLabel);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("the profile form renders the masked phone number", async () => {
  await renderApp();

  await pressByLabel("Account");
  await pressByLabel("Edit profile");

  expect(await screen.findByDisplayValue("(308) 555-0142")).toBeOnTheScreen();
});

test("pulling to refresh Results re-syncs the clock and repeats the search", async () => {
  await renderApp();
  await pressByLabel("Farming, 1 lot");
  await screen.findByText("Lot 4412");
  httpsCallable.mockClear();

  await act(() =>
    screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh(),
  );

  const functionNames = httpsCallable.mock.calls.map(([, name]) => name);
  expect(functionNames).toEqual(["getServerTime", "searchLots"]);
});

test("a countdown tick does not re-render the card around it", async () => {
  // A card calls `lotTitle` on every render.
  const lotTitleSpy = jest.spyOn(lots, "lotTitle");
  await renderApp();
  await pressByLabel("Farming, 1 lot");
  await screen.findByText(COUNTDOWN_PATTERN);
  await act(() => jest.advanceTimersByTimeAsync(2000));
  const initialCountdown =
    screen.getByText(COUNTDOWN_PATTERN).children[0].children[0];
  const initialRenderCount = lotTitleSpy.mock.calls.length;

  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(screen.getByText(COUNTDOWN_PATTERN)).not.toHaveTextContent(
    initialCountdown,
  );
  expect(initialRenderCount).toBeGreaterThan(0);
  expect(lotTitleSpy).toHaveBeenCalledTimes(initialRenderCount);
});
