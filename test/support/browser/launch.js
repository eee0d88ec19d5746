import { chromium } from "playwright-core";
import { requireProgram } from "../../../dev/emulators/prerequisites.js";
import { AppPage } from "./AppPage.js";

const ACTION_TIMEOUT_MS = 45_000;
const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

export const launchBrowser = () =>
  chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ??
      requireProgram(
        CHROMIUM_COMMANDS,
        "Install Chromium, or set CHROMIUM_PATH.",
      ),
    args: ["--disable-gpu", "--disable-quic"],
  });

/**
 * Opens the app at `path` in a new browser context, signed in as `user` if given.
 * `setUpPage(page)` runs before the first navigation.
 */
export const createAppPage = async (
  browser,
  { user, path = "/", setUpPage, ...contextOptions } = {},
) => {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/Chicago",
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.addInitScript((portOffset) => {
    globalThis.hammerdayPortOffset = portOffset;
  }, process.env.HAMMERDAY_PORT_OFFSET);

  const app = new AppPage(await context.newPage());
  await setUpPage?.(app.page);
  if (user) {
    await app.openPath("/sign-in");
    await app.submitSignIn(user);
    await app.getField("Lot number").waitFor();
  }
  if (!user || path !== "/") await app.openPath(path);
  return app;
};
