import { randomUUID } from "node:crypto";
import { threadIdOf } from "../../functions/auction/threads.js";
import { readDocument } from "../../functions/platform/documents.js";
import { addLot } from "./auctions.js";
import { callFunction, db } from "./server.js";
import { addBidder, addDealer, addDealerUser } from "./users.js";

/** Adds a dealer, its user, a lot in `auction` and a bidder with `profile`. Sends no message. */
export const addConversationParties = async (auction, profile) => {
  const dealerId = await addDealer();
  const dealerUser = await addDealerUser(dealerId);
  const lotId = await addLot(auction, { dealerId });
  const bidder = await addBidder(profile);
  const threadId = threadIdOf(lotId, bidder.id);
  return { dealerId, dealerUser, lotId, bidder, threadId };
};

/** Calls sendMessage as `user`, with a default `body` and a new `requestId`. */
export const sendMessage = (user, { port, ...fields }) =>
  callFunction(
    "sendMessage",
    { body: "Any leaks?", requestId: randomUUID(), ...fields },
    { user, port },
  );

/** Returns the messages of `threadId`, oldest first. */
export const readMessages = async (threadId) => {
  const { docs } = await db
    .collection(`threads/${threadId}/messages`)
    .orderBy("createdAt")
    .get();
  return docs.map(readDocument);
};

export const readMessageBodies = async (threadId) =>
  (await readMessages(threadId)).map(({ body }) => body);
