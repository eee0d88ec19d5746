import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { signIn } from "../../dev/emulators/call.js";
import { devClock } from "../../dev/server/clock.js";
import { createDevFunctions } from "../../dev/server/devFunctions.js";
import {
  deleteAccount as deleteAccountHandler,
  reviewDeletedAccounts,
} from "../../functions/accounts/deletion.js";
import { addLot, openAuction, placeBid } from "../support/auctions.js";
import { startLoggedInstance } from "../support/loggedInstance.js";
import { addConversationParties } from "../support/messaging.js";
import {
  auth,
  callFunction,
  db,
  readByPath,
  readWhere,
} from "../support/server.js";
import {
  CARD,
  PASSWORD,
  PROFILE,
  addBidder,
  addLogin,
} from "../support/users.js";

const { port } = await startLoggedInstance();

const deleteAccount = (user) =>
  callFunction("deleteAccount", {}, { user, port });

const functions = createDevFunctions();

/** Production accepts a deleted user's unexpired token. The Auth emulator rejects it, so this calls the handler directly. */
const callWithOldToken = (user, name, data) =>
  functions[name].run({
    auth: { uid: user.id, token: { email: user.email } },
    data,
  });

const assertAuthUserDeleted = ({ id }) =>
  assert.rejects(auth.getUser(id), { code: "auth/user-not-found" });

test("deletion ends sign-in at once", async () => {
  const user = await addBidder({ port });
  await deleteAccount(user);
  await assert.rejects(
    signIn({ email: user.email, password: PASSWORD }),
    /EMAIL_NOT_FOUND/,
  );
});

test("a token issued before the deletion is refused", async () => {
  const { bidder, lotId, threadId } = await addConversationParties(
    await openAuction(),
  );
  await deleteAccount(bidder);

  const requestsByCallable = {
    placeBid: { lotId, type: "max", amount: 5000, requestId: randomUUID() },
    sendMessage: { lotId, body: "Hello", requestId: randomUUID() },
    markThreadRead: { threadId },
    verifyBidder: CARD,
    completeRegistration: { ...PROFILE, acceptedTerms: true },
  };
  for (const [name, data] of Object.entries(requestsByCallable))
    await assert.rejects(
      callWithOldToken(bidder, name, data),
      ({ details }) => details.reason === "signed-out",
      name,
    );
});

test("push tokens are deleted at once, even while a bid keeps the profile", async () => {
  const lotId = await addLot(await openAuction());
  const user = await addBidder({ port });
  await placeBid(user, lotId, 2000, { port });
  await db.collection("pushTokens").add({ userId: user.id, token: "any" });
  await deleteAccount(user);
  assert.deepEqual(await readWhere("pushTokens", "userId", user.id), []);
});

test("two concurrent scheduled runs finish an interrupted deletion", async () => {
  const user = await addBidder({ port });
  const context = { db, auth, clock: devClock };
  const failingAuth = {
    deleteUser: () => Promise.reject(new Error("Auth is unavailable")),
  };
  await assert.rejects(
    deleteAccountHandler({ ...context, auth: failingAuth }, user.id),
    /Auth is unavailable/,
  );

  await Promise.all([
    reviewDeletedAccounts(context),
    reviewDeletedAccounts(context),
  ]);
  await assertAuthUserDeleted(user);
  assert.equal((await readByPath(`users/${user.id}`)).email, "");
});

test("a repeated deletion changes nothing", async () => {
  const user = await addBidder({ port });
  await deleteAccount(user);
  const expected = await readByPath(`users/${user.id}`);
  await callWithOldToken(user, "deleteAccount");
  assert.deepEqual(await readByPath(`users/${user.id}`), expected);
});

test("an unregistered login can delete itself", async () => {
  const user = await addLogin();
  await deleteAccount(user);
  await assertAuthUserDeleted(user);
});

test("a guest cannot call deleteAccount", () =>
  assert.rejects(deleteAccount(null), { reason: "signed-out" }));
