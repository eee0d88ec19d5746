import assert from "node:assert/strict";
import { after, afterEach } from "node:test";
import { kebabCase } from "es-toolkit";
import { devPath } from "../../../dev/emulators/environment.js";
import { createAppPage, launchBrowser } from "./launch.js";

// Importing this module launches a browser for the test file. After each test it saves a
// screenshot of every page, and fails the test if a page threw an uncaught error.

const browser = await launchBrowser();
const pageErrors = [];

afterEach(async ({ name }) => {
  for (const [index, context] of browser.contexts().entries()) {
    await context.pages()[0].screenshot({
      path: devPath("screenshots", `${kebabCase(name)}-${index}.png`),
    });
    await context.close();
  }
  assert.deepEqual(pageErrors.splice(0), []);
});

after(() => browser.close());

/** Takes the options of `createAppPage`. */
export const openApp = ({ setUpPage, ...options } = {}) =>
  createAppPage(browser, {
    ...options,
    setUpPage: async (page) => {
      page.on("pageerror", (error) => pageErrors.push(error));
      await setUpPage?.(page);
    },
  });

export const openLotDetail = (lotId, options) =>
  openApp({ ...options, path: `/lot/${lotId}` });
