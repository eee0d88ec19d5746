import { cardSchema, registrationSchema } from "../auction/forms.js";
import { callable } from "../platform/callable.js";
import { deleteAccount, reviewDeletedAccounts } from "./deletion.js";
import { completeRegistration, verifyBidder } from "./registration.js";

const CARD_CHECK_RATE = {
  calls: 20,
  seconds: 600,
  message: "Too many card checks. Try again in ten minutes",
};

/** Rate limits are counted per instance, so `maxInstances` also caps a user's total rate. */
const RUNTIME_OPTIONS = { maxInstances: 5 };

export const createAccounts = (context) => ({
  functions: {
    completeRegistration: callable(
      context,
      {
        ...RUNTIME_OPTIONS,
        signedOut: "Sign in to finish registering",
        input: registrationSchema,
      },
      (request) => completeRegistration(context, request),
    ),
    // The schema is the whole check: the card goes no further than it.
    verifyBidder: callable(
      context,
      {
        ...RUNTIME_OPTIONS,
        signedOut: "Sign in to verify your card",
        rate: CARD_CHECK_RATE,
        input: cardSchema,
      },
      ({ userId }) => verifyBidder(context, userId),
    ),
    deleteAccount: callable(
      context,
      { ...RUNTIME_OPTIONS, signedOut: "Sign in to delete your account" },
      ({ userId }) => deleteAccount(context, userId),
    ),
  },
  jobs: [() => reviewDeletedAccounts(context)],
});
