import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "../../functions/auction/windows.js";
import { createServerClock } from "../../src/services/connection/serverClock.js";

const SERVER_TIME = Date.UTC(2027, 0, 13);

/** Returns a clock on a fake `device` whose wall clock is three hours ahead. */
const setUpClock = () => {
  const device = { monotonicTime: 0, wallTime: SERVER_TIME + 3 * HOUR_MS };
  const clock = createServerClock({
    getMonotonicTime: () => device.monotonicTime,
    getDeviceTime: () => device.wallTime,
  });
  const syncClock = (serverTime, roundTripMs) => {
    const finishSync = clock.startSync();
    device.monotonicTime += roundTripMs;
    finishSync(serverTime);
  };
  return { device, clock, syncClock };
};

test("a sync adds half the round trip to the response's serverTime", () => {
  const { clock, syncClock } = setUpClock();
  syncClock(SERVER_TIME, 400);
  assert.equal(clock.now(), SERVER_TIME + 200);
});

test("a device clock change does not move the clock", () => {
  const { device, clock, syncClock } = setUpClock();
  syncClock(SERVER_TIME, 0);
  device.wallTime -= 9 * HOUR_MS;
  device.monotonicTime += 1000;
  assert.equal(clock.now(), SERVER_TIME + 1000);
});

test("a slower response that is consistent with the estimate is ignored", () => {
  const { clock, syncClock } = setUpClock();
  syncClock(SERVER_TIME, 0);
  syncClock(SERVER_TIME + 100, 8000);
  assert.equal(clock.now(), SERVER_TIME + 8000);
});

test("a slower response that contradicts the estimate replaces it", () => {
  const { clock, syncClock } = setUpClock();
  syncClock(SERVER_TIME, 0);
  syncClock(SERVER_TIME + HOUR_MS, 8000);
  assert.equal(clock.now(), SERVER_TIME + HOUR_MS + 4000);
});

test("time asleep counts even though the monotonic clock paused", () => {
  const { device, clock, syncClock } = setUpClock();
  syncClock(SERVER_TIME, 0);
  clock.handleBackground();
  device.wallTime += HOUR_MS;
  clock.handleForeground();
  assert.equal(clock.now(), SERVER_TIME + HOUR_MS);
});

test("a stored skew corrects the clock before the first sync", () => {
  const { clock } = setUpClock();
  clock.restoreSkew(-3 * HOUR_MS);
  assert.equal(clock.now(), SERVER_TIME);
});

test("a stored skew does not override a sync", () => {
  const { clock, syncClock } = setUpClock();
  syncClock(SERVER_TIME, 0);
  clock.restoreSkew(0);
  assert.equal(clock.now(), SERVER_TIME);
});
