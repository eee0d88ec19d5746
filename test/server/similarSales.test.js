import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "../../functions/auction/windows.js";
import { SALES_READ } from "../../functions/comparables/candidates.js";
import { similarSales } from "../../functions/comparables/similarSales.js";
import {
  LISTING,
  addLot,
  placeBid,
  closeAuction,
  openAuction,
} from "../support/auctions.js";
import { countReads } from "../support/countReads.js";
import { addPastSales } from "../support/pastSales.js";
import { callFunction, db, readByPath } from "../support/server.js";
import { addBidder } from "../support/users.js";

const similarTo = (lotId) => callFunction("similarSales", { lotId });

/** A lot in a category of its own, and `sell`, which adds sales of its likes some weeks back. */
const setUp = async () => {
  const auction = await openAuction();
  const category = `Tractors ${auction.id}`;
  const sell = (weeksAgo, differences) =>
    addPastSales(
      db,
      auction.endAt - weeksAgo * 7 * DAY_MS,
      differences.map((fields) => ({
        ...LISTING,
        category,
        lotNumber: crypto.randomUUID(),
        ...fields,
      })),
    );
  return {
    auction,
    category,
    sell,
    lotId: await addLot(auction, { category }),
  };
};

test("a guest sees what the same model sold for, in the lot's currency alone", async () => {
  const { lotId, sell } = await setUp();
  await sell(2, [{ startingPrice: 90_000, model: "8320-R" }]);
  await sell(3, [{ startingPrice: 150_000, manufacturer: "JOHN DEERE" }]);
  await sell(1, [
    { startingPrice: 100_000 },
    { currency: "CAD" },
    { model: "1025R" },
    { year: 2010 },
    { category: "Toys" },
  ]);

  const { sales, serverTime, ...reply } = await similarTo(lotId);
  assert.deepEqual(reply, {
    currency: "USD",
    count: 3,
    match: "John Deere 8320R, 2016 to 2022",
    median: 100_000,
    low: 90_000,
    high: 150_000,
  });
  assert.deepEqual(
    sales.map(({ currentPrice }) => currentPrice),
    [100_000, 90_000, 150_000],
  );
});

test("only a lot that sold counts, and never for itself", async () => {
  const { auction, category, lotId } = await setUp();
  const unsold = await addLot(auction, { category });
  await placeBid(await addBidder(), lotId, 5000);
  assert.equal((await similarTo(unsold)).count, 0);

  await closeAuction(auction);
  const { sales, median } = await similarTo(unsold);
  assert.deepEqual(sales, [await readByPath(`lots/${lotId}`)]);
  assert.equal(median, null);
  assert.equal((await similarTo(lotId)).count, 0);
});

test("newer sales of other models do not crowd out the same model", async () => {
  const { lotId, sell } = await setUp();
  await sell(9, [{}, { model: "8320r" }, { model: "8320 R" }]);
  await sell(1, Array(SALES_READ).fill({ model: "1025R", specs: {} }));
  assert.equal((await similarTo(lotId)).count, 3);
});

test("more past sales cost no more reads", async () => {
  const { lotId, sell } = await setUp();
  for (const weeksAgo of [1, 2]) {
    await sell(weeksAgo, Array(SALES_READ).fill({}));
    assert.equal(
      await countReads(() => similarSales(db, lotId)),
      SALES_READ + 1,
    );
  }
});

test("a lot with nothing to compare has no sales", async () => {
  const { auction, category, sell } = await setUp();
  const blanks = { year: null, manufacturer: null, model: "", specs: null };
  await sell(1, [blanks, blanks, blanks]);
  const lotId = await addLot(auction, { category, ...blanks });
  assert.deepEqual((await similarTo(lotId)).sales, []);
});

test("a missing or malformed lot id is refused", async () => {
  await assert.rejects(similarTo("none-such"), { reason: "no-lot" });
  for (const lotId of [null, "", "a/b"])
    await assert.rejects(similarTo(lotId), { reason: "invalid" });
});
