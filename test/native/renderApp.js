import { fireEvent, render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import "../../index.js";

const [[ProductionRoot]] = registerRootComponent.mock.calls;

jest.useFakeTimers();

/** Renders the production entry point and waits for Home. */
export const renderApp = async () => {
  render(<ProductionRoot />);
  await screen.findByLabelText("Farming, 1 lot");
};

export const pressByLabel = async (label) =>
  fireEvent.press((await screen.findAllByLabelText(label)).at(-1));

export const renderLotDetail = async () => {
  await renderApp();
  await pressByLabel("Farming, 1 lot");
  fireEvent.press(await screen.findByText("Lot 4412"));
  await screen.findByLabelText("Bid US$2,100");
};
