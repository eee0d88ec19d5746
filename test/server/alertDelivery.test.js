import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "es-toolkit";
import {
  LEASE_MS,
  MAX_ATTEMPTS,
  deliverAlert,
  retryDeliveries,
} from "../../functions/alerts/delivery.js";
import { alertRecord } from "../../functions/alerts/records.js";
import { createIsolatedContext } from "../support/isolatedContext.js";

const userId = "user-1";
const ALL_ENABLED = { outbid: true, endingSoon: true, won: true };
const ALL_DISABLED = { outbid: false, endingSoon: false, won: false };

/** A push sender that awaits its replaceable `beforeSend(token)`, then records the token. */
const createPushSender = () => ({
  deliveredTokens: [],
  beforeSend: () => {},
  async send({ token }) {
    await this.beforeSend(token);
    this.deliveredTokens.push(token);
  },
});

const throwOutage = () => {
  throw new Error("The push service is unavailable");
};

const createContext = async ({ tokens = ["phone"], ...userFields } = {}) => {
  const { db, clock } = createIsolatedContext(Date.now());
  await db
    .doc(`users/${userId}`)
    .set({ alertPrefs: ALL_ENABLED, ...userFields });
  for (const token of tokens)
    await db.doc(`pushTokens/${token}`).set({ userId, token, platform: "ios" });
  return { db, clock, pushSender: createPushSender() };
};

/** Stores an alert, and returns the snapshot that its trigger would receive. */
const addAlert = async ({ db, clock }, fields) => {
  const { path, data } = alertRecord({
    userId,
    type: "outbid",
    cause: "lot-1",
    now: clock.now(),
    title: "Title",
    body: "Body",
    ...fields,
  });
  await db.doc(path).create(data);
  return db.doc(path).get();
};

const readDeliveryState = async (alert) =>
  (await alert.ref.get()).get("delivery");

const retryAfterLease = (context) => {
  context.clock.advance(LEASE_MS);
  return retryDeliveries(context);
};

test("an alert is pushed to each token of its user only", async () => {
  const context = await createContext({ tokens: ["phone", "tablet"] });
  await context.db
    .doc("pushTokens/other")
    .set({ userId: "user-2", token: "other" });
  await deliverAlert(context, await addAlert(context));
  assert.deepEqual(context.pushSender.deliveredTokens.sort(), [
    "phone",
    "tablet",
  ]);
});

for (const type of Object.keys(ALL_ENABLED)) {
  test(`an alert of type ${type} is pushed when only its toggle is on`, async () => {
    const context = await createContext({
      alertPrefs: { ...ALL_DISABLED, [type]: true },
    });
    await deliverAlert(context, await addAlert(context, { type }));
    assert.deepEqual(context.pushSender.deliveredTokens, ["phone"]);
  });

  test(`an alert of type ${type} is kept but not pushed when its toggle is off`, async () => {
    const context = await createContext({
      alertPrefs: { ...ALL_ENABLED, [type]: false },
    });
    const alert = await addAlert(context, { type });
    await deliverAlert(context, alert);
    assert.deepEqual(context.pushSender.deliveredTokens, []);
    assert.equal(await readDeliveryState(alert), "done");
  });
}

for (const type of ["withdrawn", "message", "bidVoided"]) {
  test(`an alert of type ${type} is pushed with every toggle off`, async () => {
    const context = await createContext({ alertPrefs: ALL_DISABLED });
    await deliverAlert(context, await addAlert(context, { type }));
    assert.deepEqual(context.pushSender.deliveredTokens, ["phone"]);
  });
}

test("a deleted user gets no push", async () => {
  const context = await createContext({ deletedAt: new Date() });
  await deliverAlert(context, await addAlert(context));
  assert.deepEqual(context.pushSender.deliveredTokens, []);
});

test("without a push sender, an alert is finished and kept", async () => {
  const context = { ...(await createContext()), pushSender: null };
  const alert = await addAlert(context);
  await deliverAlert(context, alert);
  assert.equal(await readDeliveryState(alert), "done");
});

test("a trigger for a deleted alert does not recreate it", async () => {
  const context = await createContext({ tokens: [] });
  const alert = await addAlert(context);
  await alert.ref.delete();
  await deliverAlert(context, alert);
  assert.equal((await alert.ref.get()).exists, false);
});

test("a repeated trigger pushes once", async () => {
  const context = await createContext();
  const alert = await addAlert(context);
  await deliverAlert(context, alert);
  context.clock.advance(LEASE_MS);
  await deliverAlert(context, alert);
  assert.deepEqual(context.pushSender.deliveredTokens, ["phone"]);
});

test("two concurrent triggers push once", async () => {
  const context = await createContext();
  const alert = await addAlert(context);
  await Promise.all([
    deliverAlert(context, alert),
    deliverAlert(context, alert),
  ]);
  assert.deepEqual(context.pushSender.deliveredTokens, ["phone"]);
});

test("two concurrent retry jobs push an alert whose trigger never ran, once", async () => {
  const context = await createContext();
  await addAlert(context);
  context.clock.advance(LEASE_MS);
  await Promise.all([retryDeliveries(context), retryDeliveries(context)]);
  assert.deepEqual(context.pushSender.deliveredTokens, ["phone"]);
});

test("the trigger itself retries a send that fails once", async ({ mock }) => {
  const context = await createContext();
  mock.method(context.pushSender, "beforeSend", throwOutage, { times: 1 });
  await deliverAlert(context, await addAlert(context));
  assert.deepEqual(context.pushSender.deliveredTokens, ["phone"]);
});

test("a send that never settles times out and is retried", async ({ mock }) => {
  const context = await createContext();
  mock.method(context.pushSender, "beforeSend", () => new Promise(() => {}), {
    times: 1,
  });
  await deliverAlert(context, await addAlert(context));
  assert.deepEqual(context.pushSender.deliveredTokens, ["phone"]);
});

test("the retry job pushes only to the token that failed", async () => {
  const context = await createContext({ tokens: ["phone", "tablet"] });
  const alert = await addAlert(context);
  context.pushSender.beforeSend = (token) => {
    if (token === "tablet") throwOutage();
  };
  await deliverAlert(context, alert);

  context.pushSender.beforeSend = () => {};
  await retryAfterLease(context);
  assert.deepEqual(context.pushSender.deliveredTokens, ["phone", "tablet"]);
  assert.equal(await readDeliveryState(alert), "done");
});

test("a token removed by a sign-out gets no pending alert", async () => {
  const context = await createContext();
  await addAlert(context);
  await context.db.doc("pushTokens/phone").delete();
  await retryAfterLease(context);
  assert.deepEqual(context.pushSender.deliveredTokens, []);
});

test("an alert is marked failed after its last attempt", async () => {
  const context = await createContext();
  const alert = await addAlert(context);
  await alert.ref.update({
    attempt: {
      number: MAX_ATTEMPTS - 1,
      completedTokenIds: [],
      leaseExpiresAt: 0,
    },
  });
  context.pushSender.beforeSend = throwOutage;
  await retryAfterLease(context);
  assert.equal(await readDeliveryState(alert), "failed");
});

test("a token that the sender reports invalid is deleted", async () => {
  const context = await createContext();
  const alert = await addAlert(context);
  context.pushSender.beforeSend = () => {
    throw Object.assign(new Error("Unknown token"), { code: "invalid-token" });
  };
  await deliverAlert(context, alert);
  assert.equal((await context.db.doc("pushTokens/phone").get()).exists, false);
  assert.equal(await readDeliveryState(alert), "done");
});

test("a retry job that exceeds its time budget leaves the rest to the next run", async ({
  mock,
}) => {
  const alertCount = 60;
  const context = await createContext();
  await Promise.all(
    range(alertCount).map((cause) => addAlert(context, { cause })),
  );
  mock.method(
    context.pushSender,
    "beforeSend",
    () => context.clock.advance(30_000),
    { times: 1 },
  );

  await retryAfterLease(context);
  assert.ok(context.pushSender.deliveredTokens.length < alertCount);
  await retryAfterLease(context);
  assert.equal(context.pushSender.deliveredTokens.length, alertCount);
});
