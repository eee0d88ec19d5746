import assert from "node:assert/strict";
import { test } from "node:test";
import { pick } from "es-toolkit";
import { HOST, ports } from "../../dev/emulators/environment.js";
import { PROJECT_ID } from "../../dev/settings.js";
import { TERMS_VERSION } from "../../functions/auction/forms.js";
import { addLot, openAuction } from "../support/auctions.js";
import { openApp, openLotDetail } from "../support/browser/fixture.js";
import {
  dropRequests,
  restoreNetwork,
  waitForPersisted,
} from "../support/browser/network.js";
import { readByPath, readWhere, waitUntil } from "../support/server.js";
import { CARD, PASSWORD, addBidder, createEmail } from "../support/users.js";

const NETWORK_ERROR =
  "No answer from Hammerday. Check your signal and try again";

const fillRegistrationForm = async (email) => {
  const app = await openApp({ path: "/sign-in" });
  await app.openTab("Register");
  await app.fillField("First name", "Sámple");
  await app.fillField("Last name", "O'Bidder");
  await app.pressButton(/^Country/);
  await app.pressButton("Canada");
  await app.pressButton(/^Province/);
  await app.getByRole("radio", "Manitoba").click();
  await app.fillField("Phone", "204-555 0142");
  await app.fillField("Email", email);
  await app.fillField("Password", PASSWORD);
  return app;
};

const acceptTermsAndSubmit = async (app) => {
  await app.getByRole("checkbox", "I agree to the bidding terms").click();
  await app.pressButton("Create account");
};

test("registration normalizes the input and records the terms version", async () => {
  const email = createEmail();
  const app = await fillRegistrationForm(` ${email.toUpperCase()} `);

  await acceptTermsAndSubmit(app);

  await app.getField("Lot number").waitFor();
  const [profile] = await readWhere("users", "email", email);
  const expected = {
    firstName: "Sámple",
    lastName: "O'Bidder",
    phone: "+12045550142",
    country: "CA",
    region: "MB",
    termsVersion: TERMS_VERSION,
  };
  assert.deepEqual(pick(profile, Object.keys(expected)), expected);
});

test("registration without accepting the terms shows an error and keeps the input", async () => {
  const app = await fillRegistrationForm(createEmail());

  await app.pressButton("Create account");

  await app.waitForText("Agree to the bidding terms to register");
  assert.equal(await app.getField("Last name").inputValue(), "O'Bidder");
});

test("an interrupted registration resumes after a restart", async () => {
  const email = createEmail();
  const app = await fillRegistrationForm(email);
  await dropRequests(app, "**/completeRegistration");
  await acceptTermsAndSubmit(app);
  await app.waitForText(NETWORK_ERROR);
  await waitForPersisted(app, "O'Bidder");

  await restoreNetwork(app);
  await app.openPath("/account");
  await app.pressButton("Finish registering");
  await app.pressButton("Create account");

  await app.waitForText("Sámple O'Bidder");
});

test("an unverified bidder verifies a card and returns to the bid", async () => {
  const app = await openLotDetail(await addLot(await openAuction()), {
    user: await addBidder({ verified: false }),
  });

  await app.pressButton("Bid US$1,000");
  await app.fillField("Card number", "4242-4242-4242-4242");
  await app.fillField("Expiry", CARD.expiry);
  await app.fillField("Security code", CARD.securityCode);
  await app.pressButton("Verify card");
  await app.pressButton("Confirm bid");

  await app.waitForText("You're the high bidder");
});

test("an invalid card number shows an error under its field", async () => {
  const app = await openApp({
    user: await addBidder({ verified: false }),
    path: "/account",
  });
  await app.pressButton("Verify your card before your first bid");

  await app.fillField("Card number", "4242 4242 4242 4241");
  await app.pressButton("Verify card");

  await app.waitForText("Check the card number");
});

test("a wrong password shows the reason", async () => {
  const { email } = await addBidder();
  const app = await openApp({ path: "/sign-in" });

  await app.submitSignIn({ email, password: "wrong-password" });

  await app.waitForText("That email and password don't match");
});

test("an unreachable Auth server shows the reason", async () => {
  const app = await openApp({ path: "/sign-in" });
  await dropRequests(app, /signInWithPassword/);

  await app.submitSignIn(await addBidder());

  await app.waitForText(NETWORK_ERROR);
});

test('"Forgot password" sends a link that sets a new password', async () => {
  const { email } = await addBidder();
  const app = await openApp({ path: "/sign-in" });
  await app.fillField("Email", email);
  await app.pressButton("Forgot password");
  await app.pressButton("Send reset link");
  await app.pressButton("Back to sign in");

  const response = await fetch(
    `http://${HOST}:${ports().auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  const { oobLink } = (await response.json()).oobCodes.find(
    (code) => code.email === email,
  );
  await fetch(`${oobLink}&newPassword=changed-password`);
  await app.submitSignIn({ email, password: "changed-password" });

  await app.openTab("Account");
  await app.waitForText(email);
});

test("editing the profile updates the Account screen", async () => {
  const app = await openApp({ user: await addBidder(), path: "/account" });

  await app.pressButton("Edit profile");
  await app.fillField("Phone", "402 555 0199");
  await app.pressButton("Save");

  await app.waitForTableRow("Phone", "+1 402 555 0199");
});

test("leaving a modified form asks for confirmation", async () => {
  const app = await openApp({ user: await addBidder(), path: "/account" });
  await app.pressButton("Edit profile");
  await app.fillField("Last name", "Changed");

  await app.pressButton("Back");
  await app.pressButton("Keep editing");

  assert.equal(await app.getField("Last name").inputValue(), "Changed");
});

test("a push toggle saves only its own preference", async () => {
  const user = await addBidder();
  const app = await openApp({ user, path: "/account" });

  await app.getByRole("switch", "Ending soon").click();

  await waitUntil(async () => {
    const { alertPrefs } = await readByPath(`users/${user.id}`);
    assert.deepEqual(alertPrefs, {
      outbid: true,
      endingSoon: false,
      won: true,
    });
  });
});

test('"Delete my account" warns that bids stay binding, then ends the sign-in', async () => {
  const user = await addBidder();
  const app = await openApp({ user, path: "/account" });

  await app.pressButton("Delete my account");
  await app.waitForText(/^Your standing bids stay binding/);
  await app.pressButton("Delete for good");

  await app.waitForText("Your account has been deleted");
  await app.openTab("Account");
  await app.getButton("Sign in or register").waitFor();
  assert.ok((await readByPath(`users/${user.id}`)).deletedAt);
});
