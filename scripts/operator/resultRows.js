import { chunk } from "es-toolkit/array";
import { pMapIterable } from "p-map";
import { lotTitle } from "../../functions/auction/lots.js";
import { isFinal } from "../../functions/auction/windows.js";
import { lotsOfAuctions } from "./queries.js";
import { readAll, readByIds } from "./reading.js";

const LOT_FIELDS = [
  ...["lotNumber", "year", "manufacturer", "model", "category", "dealerId"],
  ...["state", "currentPrice", "currency", "bidCount", "highBidderId"],
];
const WINNER_FIELDS = ["firstName", "lastName", "email", "phone", "deletedAt"];
const LOTS_PER_PAGE = 500;
const PAGES_AT_ONCE = 4;

export const RESULT_COLUMNS = [
  ...["lot number", "title", "dealer", "dealer name"],
  ...["outcome", "price", "currency", "bids"],
  ...["winner name", "winner email", "winner phone", "note"],
];

const naturally = new Intl.Collator("en", { numeric: true }).compare;

/** The few fields that a result needs of each of an auction's lots, in the order 2, 10, 10A. */
export const readResultLots = async (db, auction) => {
  const lots = await readAll(
    lotsOfAuctions(db, { auctionIds: auction.ids }).select(...LOT_FIELDS),
  );
  return lots.sort((a, b) => naturally(a.lotNumber, b.lotNumber));
};

const winnerIdOf = (lot) => (lot.state === "sold" ? lot.highBidderId : null);

const noteOn = (lot, winner) => {
  if (lot.state === "unsold")
    return lot.bidCount > 0 ? "Reserve not met" : "No bids";
  return winner?.deletedAt ? "The winner has deleted their account" : "";
};

const resultRow = (lot, dealer, winner) => ({
  "lot number": lot.lotNumber,
  title: lotTitle(lot),
  dealer: lot.dealerId,
  "dealer name": dealer?.name,
  outcome: isFinal(lot) ? lot.state : "open",
  price: lot.bidCount > 0 && lot.state !== "withdrawn" ? lot.currentPrice : "",
  currency: lot.currency,
  bids: lot.bidCount,
  "winner name": [winner?.firstName, winner?.lastName].join(" ").trim(),
  "winner email": winner?.email,
  "winner phone": winner?.phone,
  note: noteOn(lot, winner),
});

/** A row for each lot. Winners are read a few pages ahead of the output, and then let go. */
export async function* resultRows(db, lots) {
  const dealerIds = lots.map(({ dealerId }) => dealerId).filter(Boolean);
  const dealers = await readByIds(db.collection("dealers"), dealerIds, [
    "name",
  ]);

  const readPage = async (page) => {
    const winnerIds = page.map(winnerIdOf).filter(Boolean);
    const winners = await readByIds(
      db.collection("users"),
      winnerIds,
      WINNER_FIELDS,
    );
    return page.map((lot) =>
      resultRow(lot, dealers.get(lot.dealerId), winners.get(winnerIdOf(lot))),
    );
  };
  const pages = pMapIterable(chunk(lots, LOTS_PER_PAGE), readPage, {
    concurrency: PAGES_AT_ONCE,
  });
  for await (const rows of pages) yield* rows;
}
