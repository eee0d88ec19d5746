import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "../../functions/auction/windows.js";
import { openAuction } from "../support/auctions.js";
import { callFunction } from "../support/server.js";

test("every function reads the clock that devSetClock set", async () => {
  const { endAt } = await openAuction({ closesIn: HOUR_MS });
  const { serverTime } = await callFunction("getServerTime");
  assert.ok(serverTime >= endAt - HOUR_MS && serverTime < endAt);
});

test("a refusal carries its reason and the server's time", async () => {
  const error = await callFunction("devSetClock", { now: "soon" }).catch(
    (refusal) => refusal,
  );
  assert.equal(error.reason, "invalid");
  assert.equal(typeof error.details.serverTime, "number");
});
