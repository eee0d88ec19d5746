import assert from "node:assert/strict";
import fs from "node:fs";
import { before, describe, test } from "node:test";
import { parse } from "csv-parse/sync";
import { range } from "es-toolkit";
import {
  addLot,
  addLots,
  closeAuction,
  openAuction,
  placeBid,
} from "../support/auctions.js";
import { addBidder, addDealer } from "../support/users.js";
import { addBackOfficeLot } from "./backOffice.js";
import { writeTemporaryFile } from "./catalogues.js";
import {
  assertOperatorFails,
  buildWithdrawArgs,
  runOperator,
} from "./commandLine.js";

const runResults = async (auction, ...options) => {
  const { stdout, stderr } = await runOperator([
    "results",
    `--closes=${auction.id}`,
    ...options,
  ]);
  return { rows: parse(stdout, { columns: true }), stdout, stderr };
};

const summariseRow = (row) =>
  ["lot number", "outcome", "price", "currency", "winner email", "note"]
    .map((column) => row[column])
    .join("|");

describe("the results of a closed auction", () => {
  let auction, dealerId, winner, results;
  before(async () => {
    auction = await openAuction();
    dealerId = await addDealer();
    winner = await addBidder({ firstName: "Zoé" });
    const loser = await addBidder();
    const lotIds = await addLots(auction, [
      { lotNumber: "10", dealerId },
      { lotNumber: "100", reservePrice: 87654, currency: "CAD" },
      { lotNumber: "10A" },
    ]);
    await addBackOfficeLot(auction, { lotNumber: "2" });
    await placeBid(winner, lotIds[0], 5000);
    for (const lotId of lotIds) await placeBid(loser, lotId, 4000);
    await runOperator(buildWithdrawArgs(auction, "10A"));
    await closeAuction(auction);
    results = await runResults(auction);
  });

  test("list each lot's outcome in natural lot number order", () => {
    assert.deepEqual(results.rows.map(summariseRow), [
      "2|unsold||USD||No bids",
      `10|sold|4050|USD|${winner.email}|`,
      "10A|withdrawn||USD||",
      "100|unsold|1000|CAD||Reserve not met",
    ]);
  });

  test("give a sold lot's dealer and the winner's contact details", () => {
    const soldRow = results.rows[1];
    assert.deepEqual(soldRow, {
      ...soldRow,
      title: "2019 John Deere 8320R",
      dealer: dealerId,
      "dealer name": "Sample Equipment",
      "winner name": "Zoé Bidder",
      "winner phone": "'+13085550142",
    });
  });

  test("come with no warning", () => {
    assert.equal(results.stderr, "");
  });

  test("are saved with a byte-order mark by --output", async () => {
    const file = writeTemporaryFile("");
    await runResults(auction, `--output=${file}`);
    assert.equal(fs.readFileSync(file, "utf8"), `\uFEFF${results.stdout}`);
  });
});

test("before the close, results are provisional and name no winner", async () => {
  const auction = await openAuction();
  const lotId = await addLot(auction, { lotNumber: "1" });
  await placeBid(await addBidder(), lotId, 5000);
  const { rows, stderr } = await runResults(auction);
  assert.match(stderr, /these results are not final: 1 lot still open/);
  assert.deepEqual(rows.map(summariseRow), ["1|open|1000|USD||"]);
});

test("text that a spreadsheet would evaluate is escaped", async () => {
  const auction = await openAuction();
  const dealerId = await addDealer({ name: '@SUM(1,2) "Sales"' });
  const lotId = await addLot(auction, {
    dealerId,
    year: null,
    manufacturer: "=1+1",
    model: "X",
  });
  const bidder = await addBidder({ firstName: "-2+3", lastName: "a;=4" });
  await placeBid(bidder, lotId, 1000);
  await closeAuction(auction);

  const { rows, stdout } = await runResults(auction);
  assert.equal(rows[0].title, "'=1+1 X");
  assert.equal(rows[0]["dealer name"], `'@SUM(1,2) "Sales"`);
  assert.ok(stdout.includes(`,"'-2+3 a;=4",`));
});

test("results that span several pages list every lot once, in order", async () => {
  const auction = await openAuction();
  const lotNumbers = range(1, 601).map(String);
  await addLots(
    auction,
    lotNumbers.map((lotNumber) => ({ lotNumber })),
  );
  const { rows } = await runResults(auction);
  assert.deepEqual(
    rows.map((row) => row["lot number"]),
    lotNumbers,
  );
});

test("a Wednesday with no auction is an error", () =>
  assertOperatorFails(
    ["results", "--closes=2020-01-01"],
    /No auction closes on 2020-01-01/,
  ));
