import { execFile } from "node:child_process";
import { once } from "node:events";
import { promisify } from "node:util";
import express from "express";
import {
  EXPO_CLI,
  EXPO_ENV,
  HOST,
  ROOT,
  devPath,
  ports,
} from "../../dev/emulators/environment.js";

export const WEB_BUILD_DIRECTORY = devPath("web");

/** Runs the Expo CLI offline with `args` and the extra variables in `env`. */
export const runExpo = (args, env) =>
  promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd: ROOT,
    env: { ...process.env, ...EXPO_ENV, ...env },
    maxBuffer: Infinity,
  });

/** Exports a minified web bundle of the dev entry to `WEB_BUILD_DIRECTORY`. */
export const exportWebBuild = () =>
  runExpo([
    "export",
    "--platform=web",
    `--output-dir=${WEB_BUILD_DIRECTORY}`,
    "dev",
  ]);

/** Serves `WEB_BUILD_DIRECTORY` as a single-page app on the app port. */
export const serveWebBuild = async (onExit) => {
  const server = express()
    .use(express.static(WEB_BUILD_DIRECTORY))
    .use("/media", (request, response) => response.sendStatus(404))
    .use((request, response) =>
      response.sendFile("index.html", { root: WEB_BUILD_DIRECTORY }),
    )
    .listen(ports().app, HOST);
  await once(server, "listening");
  onExit(() => server.close());
};
