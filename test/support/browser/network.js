import assert from "node:assert/strict";
import { waitUntil } from "../server.js";

export const OFFLINE_BANNER = "Offline – prices may be stale";

export const goOffline = async (app) => {
  // Chromium still completes in-flight requests, and their responses would mark the app as online.
  await waitUntil(() => assert.equal(app.pendingCallableRequests.size, 0));
  await app.page.context().setOffline(true);
  await app.waitForText(OFFLINE_BANNER);
};

/** Removes every network fault and waits for the app to reconnect. */
export const restoreNetwork = async (app) => {
  await app.page.unrouteAll({ behavior: "ignoreErrors" });
  await app.page.context().setOffline(false);
  await app.waitForTextRemoved(/prices may be stale$/);
};

/** Aborts requests to the emulators. The browser stays online and can still load the bundle. */
export const blockBackend = (app) => {
  const appPort = new URL(app.page.url()).port;
  return app.page.route(
    (url) => url.port !== appPort,
    (route) => route.abort(),
  );
};

/** Aborts requests that match `urlPattern` before they reach the server. */
export const dropRequests = (app, urlPattern) =>
  app.page.route(urlPattern, (route) => route.abort());

/** Lets the server handle requests that match `urlPattern`, then discards its responses. */
export const dropResponses = (app, urlPattern) =>
  app.page.route(urlPattern, async (route) => {
    await route.fetch();
    await route.abort();
  });

/** Takes the browser offline when it sends a request that matches `urlPattern`. */
export const disconnectOnRequest = (app, urlPattern) =>
  app.page.route(urlPattern, async (route) => {
    await app.page.context().setOffline(true);
    await route.abort();
  });

/** Waits until the persisted cache contains each of `expectedStrings`. */
export const waitForPersisted = (app, ...expectedStrings) =>
  waitUntil(async () => {
    const storage = await app.readStorage();
    for (const expected of expectedStrings)
      assert.ok(storage.includes(expected), `storage lacks "${expected}"`);
  });
