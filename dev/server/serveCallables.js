import { once } from "node:events";
import express from "express";
import { HOST } from "../emulators/environment.js";
import { requireFreePort } from "../emulators/prerequisites.js";
import { PROJECT_ID, READY, REGION } from "../settings.js";

/** Serves callables from this process at the emulator's paths, until the process ends. */
export const serveCallables = async (functions, port) => {
  await requireFreePort(port, "instance");
  const app = express().use(express.json({ limit: "10mb" }));
  for (const [name, handler] of Object.entries(functions)) {
    if (handler.__endpoint.callableTrigger)
      app.all(`/${PROJECT_ID}/${REGION}/${name}`, handler);
  }
  const server = app.listen({ port, host: HOST, backlog: 4096 });
  // Callers close idle connections, so none is cut just as a request sets out on it.
  server.keepAliveTimeout = 0;
  await once(server, "listening");
  console.log(
    `${READY}: callables at http://${HOST}:${port}/${PROJECT_ID}/${REGION}/`,
  );
  await once(server, "close");
};
