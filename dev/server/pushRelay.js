import { EventEmitter, once } from "node:events";
import express from "express";
import { HOST, ports } from "../emulators/environment.js";

/**
 * Stands in for a push service. POST /TOKEN delivers a push, GET /TOKEN lists that token's
 * pushes, and GET /TOKEN/next waits for one that the phone has not had. Returns its stop.
 */
export const startPushRelay = async (host) => {
  const phones = new Map();
  const arrivals = new EventEmitter();
  const phoneOf = ({ params: { token } }) =>
    phones.get(token) ?? phones.set(token, { pushes: [], taken: 0 }).get(token);

  const server = express()
    .use(express.json())
    .post("/:token", (request, response) => {
      phoneOf(request).pushes.push(request.body);
      arrivals.emit(request.params.token);
      response.end();
    })
    .get("/:token", (request, response) =>
      response.json(phoneOf(request).pushes),
    )
    .get("/:token/next", (request, response) => {
      const phone = phoneOf(request);
      const answer = () =>
        response
          .set({
            "Access-Control-Allow-Origin": "*",
            "Cache-Control": "no-store",
          })
          .json(
            phone.pushes.slice(
              phone.taken,
              (phone.taken = phone.pushes.length),
            ),
          );
      if (phone.pushes.length > phone.taken) return answer();
      arrivals.once(request.params.token, answer);
      response.on("close", () => arrivals.off(request.params.token, answer));
    })
    .listen(ports().push, host);
  await once(server, "listening");
  return () => server.close().closeAllConnections();
};

export const relayUrl = (token) =>
  `http://${HOST}:${ports().push}/${encodeURIComponent(token)}`;

/** The server's half of the local push stand-in. */
export const relaySender = {
  send: async ({ token }, push) => {
    const response = await fetch(relayUrl(token), {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(push),
    });
    if (!response.ok)
      throw new Error(`The push relay answered ${response.status}`);
  },
};
