import { range } from "es-toolkit";
import { Timestamp } from "firebase-admin/firestore";
import pMap from "p-map";
import { closeDate } from "../../functions/auction/calendar.js";
import {
  CLOSING_MS,
  auctionStateAt,
  windowsOf,
} from "../../functions/auction/windows.js";
import {
  auctionRecord,
  lotIdOf,
  newLotRecords,
} from "../../functions/catalogue/records.js";
import { setRecordGroups } from "../../functions/platform/batches.js";
import { readDocument } from "../../functions/platform/documents.js";
import { BIDDER } from "./people.js";
import { ROUNDS } from "./planWeeks.js";

const LOTS_AT_ONCE = 32;

/** Stores the lots that are missing. Returns them all, each with its `id` and what was `stored`. */
const addLots = async (db, auction, plannedLots) => {
  const snapshots = await db.getAll(
    ...plannedLots.map(({ listing }) =>
      db.doc(`lots/${lotIdOf(auction, listing.lotNumber)}`),
    ),
  );
  const lots = snapshots.map((snapshot, index) => ({
    ...plannedLots[index],
    id: snapshot.id,
    stored: readDocument(snapshot),
  }));
  await setRecordGroups(
    db,
    lots
      .filter(({ stored }) => !stored)
      .map(({ listing }) => newLotRecords(auction, listing)),
  );
  return lots;
};

const placeBids = (server, { id: lotId, bids }, round) =>
  Promise.all(
    bids
      .filter((bid) => bid.round === round)
      .map(({ person, amount }) =>
        server.callAs(person, "placeBid", {
          lotId,
          type: "max",
          amount,
          requestId: `${lotId}-${amount}`,
        }),
      ),
  );

const sendMessages = async (server, { id: lotId, messages = [] }) => {
  for (const [index, [person, body]] of messages.entries()) {
    await server.callAs(person, "sendMessage", {
      lotId,
      bidderId: BIDDER.id,
      body,
      requestId: `${lotId}-${index}`,
    });
  }
};

const watchLots = async ({ db, clock }, lots) => {
  if ((await db.doc(`users/${BIDDER.id}`).get()).get("deletedAt")) return;
  await Promise.all(
    lots.map(({ id: lotId }) =>
      db.doc(`watches/${BIDDER.id}_${lotId}`).set({
        userId: BIDDER.id,
        lotId,
        createdAt: Timestamp.fromMillis(clock.now()),
      }),
    ),
  );
};

/**
 * Plays a planned week as far as `now`: its catalogue, its bids and messages, then its close.
 * Request ids are fixed, so a repeat adds nothing. A closed auction and an imported lot are left
 * alone, and so is a lot with bids once the data has been `inUse`.
 */
export const playWeek = async (server, week, { now, inUse }) => {
  const { db, clock } = server;
  const { endAt, proxyOpensAt } = windowsOf(week.endAt);
  const biddingEnd = Math.min(now, endAt - 1);
  const auction = {
    id: closeDate(endAt),
    endAt,
    state: auctionStateAt(endAt, biddingEnd),
  };

  const { path, data } = auctionRecord(endAt, auction.state);
  const snapshot = await db.doc(path).get();
  if (snapshot.get("state") === "closed") return;
  if (!snapshot.exists) await snapshot.ref.create(data);

  const isOurs = ({ stored, listing }) =>
    !stored ||
    (stored.description === listing.description &&
      !(inUse && stored.bidCount > 0));
  const lots = (await addLots(db, auction, week.lots)).filter(isOurs);

  for (const round of range(ROUNDS)) {
    const share = (round + 0.9) / ROUNDS;
    clock.set(Math.round(proxyOpensAt + (biddingEnd - proxyOpensAt) * share));
    await pMap(lots, (lot) => placeBids(server, lot, round), {
      concurrency: LOTS_AT_ONCE,
      stopOnError: false,
    });
  }
  await Promise.all(lots.map((lot) => sendMessages(server, lot)));
  await watchLots(
    server,
    lots.filter(({ watched }) => watched),
  );

  if (now < endAt) return;
  clock.set(Math.min(now, endAt + CLOSING_MS));
  await server.runSchedule();
};
