import http from "node:http";
import { EXPO_CLI, EXPO_ENV, ports } from "./environment.js";
import { startProcess } from "./processes.js";

/** Requests the web bundle, so that Metro has built it before a browser asks for it. */
export const prebuildWebBundle = async (signal) => {
  console.log("Building the app. The first build takes a minute or two…");
  const appUrl = `http://localhost:${ports().app}`;
  const html = await (await fetch(appUrl)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  await new Promise((resolve, reject) => {
    // `fetch` gives up after five minutes without headers, and a first build can take longer.
    http
      .get(appUrl + bundlePath, { signal }, (response) =>
        resolve(response.resume()),
      )
      .on("error", reject);
  });
};

/** Starts Metro for the dev entry, and resolves once it accepts requests. */
export const startMetro = async (onExit, { isLan, onLine }) => {
  const metro = startProcess(
    process.execPath,
    [
      EXPO_CLI,
      "start",
      "dev",
      `--port=${ports().app}`,
      isLan ? "--lan" : "--localhost",
    ],
    {
      readyText: "Waiting on",
      env: {
        ...EXPO_ENV,
        EXPO_PUBLIC_PORT_OFFSET: process.env.HAMMERDAY_PORT_OFFSET ?? "0",
      },
      onLine,
    },
  );
  onExit(() => metro.stop());
  await metro.ready;

  return metro;
};
