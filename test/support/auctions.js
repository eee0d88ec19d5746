import { devClock } from "../../dev/server/clock.js";
import { closeDate, nextClose } from "../../functions/auction/calendar.js";
import {
  CLOSING_MS,
  HOUR_MS,
  auctionStateAt,
} from "../../functions/auction/windows.js";
import {
  auctionRecord,
  lotIdOf,
  newLotRecords,
} from "../../functions/catalogue/records.js";
import { setRecordGroups } from "../../functions/platform/batches.js";
import { callFunction, db, setClock } from "./server.js";

export const LISTING = {
  dealerId: "sample-dealer",
  industry: "farming",
  kind: "equipment",
  category: "Tractors",
  manufacturer: "John Deere",
  model: "8320R",
  year: 2019,
  specs: { hours: 3140, mileage: null, horsepower: 320, vin: null },
  description: "One owner, always shedded.",
  city: "Kearney",
  region: "NE",
  country: "US",
  lat: 40.6995,
  lng: -99.0815,
  currency: "USD",
  startingPrice: 1000,
};

/**
 * A new auction, `{ id, endAt, state }`, with the clock `closesIn` before its end. The clock
 * only goes forward, so every earlier auction closes and leaves this one alone in search.
 */
export const openAuction = async ({ closesIn = 4 * HOUR_MS } = {}) => {
  const endAt = nextClose(devClock.now(), 3);
  const state = auctionStateAt(endAt, endAt - closesIn);
  await setClock(endAt - closesIn);
  await setRecordGroups(db, [[auctionRecord(endAt, state)]]);
  return { id: closeDate(endAt), endAt, state };
};

/** Moves the clock past the close, and waits for the outcomes. */
export const closeAuction = (auction) => setClock(auction.endAt + CLOSING_MS);

let lastLotNumber = 7000;

/** Adds lots that differ from `LISTING` by the given fields. Returns their ids. */
export const addLots = async (auction, differences) => {
  const listings = differences.map((fields) => ({
    ...LISTING,
    lotNumber: String(++lastLotNumber),
    ...fields,
  }));
  await setRecordGroups(
    db,
    listings.map((listing) => newLotRecords(auction, listing)),
  );
  return listings.map(({ lotNumber }) => lotIdOf(auction, lotNumber));
};

export const addLot = async (auction, fields) =>
  (await addLots(auction, [fields]))[0];

/** Places a max bid, or with `type` another kind. */
export const placeBid = (user, lotId, amount, { port, ...fields } = {}) =>
  callFunction(
    "placeBid",
    { lotId, type: "max", amount, requestId: crypto.randomUUID(), ...fields },
    { user, port },
  );
