import { MESSAGING_DISABLED_MESSAGE } from "../auction/threads.js";
import { Refusal } from "../platform/callable.js";

const REFUSAL_MESSAGES = {
  "no-lot": "No such lot",
  "own-lot": "This is your own dealership's lot",
  forbidden: "This conversation is not yours",
  "messaging-off": MESSAGING_DISABLED_MESSAGE,
  "no-thread": "This bidder has no conversation about this lot",
  "bidder-deleted": "This bidder has deleted their account",
  cancelled: "This message was cancelled. Send it again",
};

export const createRefusal = (reason) =>
  new Refusal({ reason, message: REFUSAL_MESSAGES[reason] });
