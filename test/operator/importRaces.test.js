import assert from "node:assert/strict";
import { test } from "node:test";
import { parseCatalogue } from "../../scripts/operator/catalogue/readCatalogue.js";
import { applyImport } from "../../scripts/operator/importing/applyImport.js";
import { planImport } from "../../scripts/operator/importing/planImport.js";
import {
  addLot,
  closeAuction,
  openAuction,
  placeBid,
} from "../support/auctions.js";
import { db, readByPath, readWhere } from "../support/server.js";
import { addBidder, addDealer } from "../support/users.js";
import { buildCatalogue } from "./catalogues.js";

const dealerId = await addDealer();

const planRows = ({ endAt }, rows) => {
  const { entries } = parseCatalogue(buildCatalogue(rows));
  return planImport(db, { endAt, dealerId, entries });
};

test("a first bid between the read and the write skips only that lot's row", async (t) => {
  const auction = await openAuction();
  const bidder = await addBidder();
  const lotId = await addLot(auction, { lotNumber: "1", dealerId });
  const otherLotId = await addLot(auction, { lotNumber: "2", dealerId });
  const newTerms = { "starting price": "9000", "reserve price": "9500" };
  const plan = await planRows(auction, [newTerms, newTerms]);

  const getAll = db.getAll.bind(db);
  let isBidPlaced = false;
  t.mock.method(db, "getAll", async (...references) => {
    const snapshots = await getAll(...references);
    if (references[0].id === lotId && !isBidPlaced) {
      isBidPlaced = true;
      await placeBid(bidder, lotId, 2000);
    }
    return snapshots;
  });
  const problems = await applyImport(db, plan);

  assert.deepEqual(
    problems.map(({ row, column }) => `${row} ${column}`),
    ["2 starting price", "2 reserve price"],
  );
  const { currentPrice, highBidderId } = await readByPath(`lots/${lotId}`);
  assert.deepEqual([currentPrice, highBidderId], [1000, bidder.id]);
  assert.equal((await readByPath(`lotSecrets/${lotId}`)).reservePrice, null);
  assert.equal((await readByPath(`lots/${otherLotId}`)).currentPrice, 9000);
});

test("a lot that another import adds after planning is not overwritten", async () => {
  const auction = await openAuction();
  const plan = await planRows(auction, [{}]);
  const lotId = await addLot(auction, { lotNumber: "1", dealerId: "other" });
  await assert.rejects(applyImport(db, plan), /Another import/);
  assert.equal((await readByPath(`lots/${lotId}`)).dealerId, "other");
});

test("an auction that closes after planning gets no lots", async () => {
  const auction = await openAuction();
  const plan = await planRows(auction, [{}]);
  await closeAuction(auction);
  await assert.rejects(applyImport(db, plan), /just closed/);
  assert.deepEqual(await readWhere("lots", "auctionId", auction.id), []);
});
