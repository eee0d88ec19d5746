import { closeDate } from "../../functions/auction/calendar.js";
import { readLotNumber } from "../../functions/auction/lots.js";
import { readDocument } from "../../functions/platform/documents.js";
import { auctionsEndingAt, lotsNumbered } from "./queries.js";

/**
 * The auction that ends at `endAt`, whatever its id, or null. The back office may have made a
 * second record for the same day, so `ids` lists every one that the week's lots can be under.
 */
export const findAuction = async (db, endAt) => {
  const { docs } = await auctionsEndingAt(db, { endAt }).get();
  if (docs.length === 0) return null;
  return { ...readDocument(docs[0]), ids: docs.map(({ id }) => id) };
};

export const requireAuction = async (db, endAt) => {
  const auction = await findAuction(db, endAt);
  if (!auction) throw new Error(`No auction closes on ${closeDate(endAt)}.`);
  return auction;
};

/** An auction's lot by its number, as people type it. */
export const requireLot = async (db, auction, text) => {
  const number = readLotNumber(text);
  const { docs } = await lotsNumbered(db, {
    auctionIds: auction.ids,
    lotNumbers: [...new Set([number, number.toLowerCase(), text])],
  }).get();
  if (docs.length === 1) return readDocument(docs[0]);
  throw new Error(
    `The auction of ${closeDate(auction.endAt)} has ${docs.length === 0 ? "no" : "more than one"} lot ${number}.`,
  );
};

export const requireDealer = async (db, id) => {
  const dealer = readDocument(await db.doc(`dealers/${id}`).get());
  if (dealer) return dealer;
  throw new Error(`There is no dealer "${id}". Add it first, with add-dealer.`);
};

/** The Auth `login` and the `user` record of a registered account. */
export const requireAccount = async ({ db, auth }, email) => {
  const login = await auth
    .getUserByEmail(email.trim().toLowerCase())
    .catch((error) => {
      if (error.code !== "auth/user-not-found") throw error;
      throw new Error(`No account has the email ${email}.`);
    });
  const user = readDocument(await db.doc(`users/${login.uid}`).get());
  if (!user) throw new Error(`${email} has not finished registering.`);
  if (user.deletedAt) throw new Error(`${email} has deleted their account.`);
  return { login, user };
};
