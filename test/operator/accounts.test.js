import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { addLot, openAuction, placeBid } from "../support/auctions.js";
import { auth, readByPath } from "../support/server.js";
import {
  addBidder,
  addDealer,
  addDealerUser,
  addLogin,
} from "../support/users.js";
import { assertOperatorFails, runOperator } from "./commandLine.js";

/** Asserts the `role` in both the user's token claim and document, and the document's `dealerId`. */
const assertRole = async ({ id }, role, dealerId) => {
  const { customClaims } = await auth.getUser(id);
  const user = await readByPath(`users/${id}`);
  assert.deepEqual(
    [customClaims.role, user.role, user.dealerId],
    [role, role, dealerId],
  );
};

test("add-dealer stores a normalised name and phone number", async () => {
  const id = randomUUID();
  await runOperator([
    "add-dealer",
    id,
    "--name= Sample  Équipement ",
    "--phone=(308) 555-0100",
  ]);
  assert.deepEqual(await readByPath(`dealers/${id}`), {
    id,
    name: "Sample Équipement",
    phone: "+13085550100",
    messagingEnabled: true,
  });
});

test("add-dealer updates only the fields that it is given", async () => {
  const id = await addDealer({ messagingEnabled: false });
  const original = await readByPath(`dealers/${id}`);
  await runOperator(["add-dealer", id, "--phone=+52 81 5555 0100"]);
  assert.deepEqual(await readByPath(`dealers/${id}`), {
    ...original,
    phone: "+528155550100",
  });
});

test("add-dealer --messaging sets messagingEnabled", async () => {
  const id = await addDealer();
  await runOperator(["add-dealer", id, "--messaging=off"]);
  assert.equal((await readByPath(`dealers/${id}`)).messagingEnabled, false);
  await runOperator(["add-dealer", id, "--messaging=on"]);
  assert.equal((await readByPath(`dealers/${id}`)).messagingEnabled, true);
});

test("add-dealer rejects an id with a slash", () =>
  assertOperatorFails(["add-dealer", "a/b"], /letters, digits and dashes/));

for (const [description, options, expectedMessage] of [
  [
    "a new dealer without a phone number",
    ["--name=Sample"],
    /give --name and --phone/,
  ],
  ["a blank name", ["--name= "], /--name must be/],
  [
    "an incomplete phone number",
    ["--name=Sample", "--phone=555-0100"],
    /area code/,
  ],
]) {
  test(`add-dealer rejects ${description}`, async () => {
    const id = randomUUID();
    await assertOperatorFails(["add-dealer", id, ...options], expectedMessage);
    assert.equal(await readByPath(`dealers/${id}`), null);
  });
}

test("link-dealer sets the role and its claim, for an email in any case", async () => {
  const user = await addBidder();
  const dealerId = await addDealer();
  await runOperator([
    "link-dealer",
    user.email.toUpperCase(),
    `--dealer=${dealerId}`,
  ]);
  await assertRole(user, "dealer", dealerId);
});

test("link-dealer moves an account from its previous dealer", async () => {
  const previousDealerId = await addDealer();
  const dealerId = await addDealer();
  const user = await addDealerUser(previousDealerId);
  const { stdout } = await runOperator([
    "link-dealer",
    user.email,
    `--dealer=${dealerId}`,
  ]);
  assert.ok(stdout.includes(`no longer to ${previousDealerId}`));
  await assertRole(user, "dealer", dealerId);
});

test("link-dealer rejects an unknown dealer", async () => {
  const dealerId = await addDealer();
  const user = await addDealerUser(dealerId);
  await assertOperatorFails(
    ["link-dealer", user.email, "--dealer=unknown"],
    /no dealer "unknown"/,
  );
  await assertRole(user, "dealer", dealerId);
});

test("link-dealer rejects an unknown email", async () => {
  const dealerId = await addDealer();
  await assertOperatorFails(
    ["link-dealer", "unknown@example.com", `--dealer=${dealerId}`],
    /No account has the email/,
  );
});

test("link-dealer rejects an account whose registration is incomplete", async () => {
  const dealerId = await addDealer();
  const { id, email } = await addLogin();
  await assertOperatorFails(
    ["link-dealer", email, `--dealer=${dealerId}`],
    /has not finished registering/,
  );
  assert.equal((await auth.getUser(id)).customClaims, undefined);
});

test("unlink-dealer restores the bidder role", async () => {
  const user = await addDealerUser(await addDealer());
  await runOperator(["unlink-dealer", user.email]);
  await assertRole(user, "bidder", null);
});

const addSuspendedLeader = async () => {
  const lotId = await addLot(await openAuction());
  const bidder = await addBidder();
  await placeBid(bidder, lotId, 2000);
  await runOperator(["suspend-bidder", bidder.email]);
  return { bidder, lotId };
};

test("suspend-bidder blocks new bids only", async () => {
  const { bidder, lotId } = await addSuspendedLeader();
  await assert.rejects(placeBid(bidder, lotId, 3000), { reason: "suspended" });
  assert.equal((await readByPath(`lots/${lotId}`)).highBidderId, bidder.id);
});

test("suspend-bidder --lift allows bids again", async () => {
  const { bidder, lotId } = await addSuspendedLeader();
  await runOperator(["suspend-bidder", bidder.email, "--lift"]);
  assert.equal((await placeBid(bidder, lotId, 3000)).yourMax, 3000);
});
