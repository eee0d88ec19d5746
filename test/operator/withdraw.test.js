import assert from "node:assert/strict";
import { before, describe, test } from "node:test";
import { HOUR_MS } from "../../functions/auction/windows.js";
import {
  addLot,
  closeAuction,
  openAuction,
  placeBid,
} from "../support/auctions.js";
import { readByPath, readWhere, setClock } from "../support/server.js";
import { addBidder } from "../support/users.js";
import { addBackOfficeLot } from "./backOffice.js";
import {
  assertOperatorFails,
  buildWithdrawArgs,
  runOperator,
} from "./commandLine.js";

describe("withdrawing a lot with a bid", () => {
  let auction, lotId, bidder, originalLot, stdout;
  before(async () => {
    auction = await openAuction();
    lotId = await addLot(auction, { lotNumber: "GV4300" });
    bidder = await addBidder();
    await placeBid(bidder, lotId, 2000);
    originalLot = await readByPath(`lots/${lotId}`);
    ({ stdout } = await runOperator(buildWithdrawArgs(auction, "#gv4300")));
  });

  test("prints the lot's number and title", () => {
    assert.match(stdout, /Lot GV4300 \(2019 John Deere 8320R\) is withdrawn/);
  });

  test("advances updatedAt, which search follows", async () => {
    const { updatedAt } = await readByPath(`lots/${lotId}`);
    assert.ok(updatedAt > originalLot.updatedAt);
  });

  test("blocks further bids", () =>
    assert.rejects(placeBid(bidder, lotId, 3000), { reason: "withdrawn" }));

  test("can be repeated", async () => {
    const repeat = await runOperator(buildWithdrawArgs(auction, "GV4300"));
    assert.match(repeat.stdout, /already withdrawn/);
  });

  describe("after the next scheduled run", () => {
    before(() => setClock(auction.endAt - 2 * HOUR_MS));

    test("the bid is void", async () => {
      const { status } = await readByPath(`maxBids/${lotId}_${bidder.id}`);
      assert.equal(status, "void");
    });

    test("the bidder has one alert", async () => {
      const alerts = await readWhere("alerts", "userId", bidder.id);
      assert.deepEqual(
        alerts.map(({ type }) => type),
        ["withdrawn"],
      );
    });
  });
});

test("a back-office lot is found by its number", async () => {
  const auction = await openAuction();
  const lotId = await addBackOfficeLot(auction, { lotNumber: "0042" });
  await runOperator(buildWithdrawArgs(auction, "0042"));
  assert.equal((await readByPath(`lots/${lotId}`)).state, "withdrawn");
});

test("leading zeros are part of a lot number", async () => {
  const auction = await openAuction();
  await addLot(auction, { lotNumber: "0042" });
  await assertOperatorFails(buildWithdrawArgs(auction, "42"), /has no lot 42/);
});

test("a sold lot cannot be withdrawn", async () => {
  const auction = await openAuction();
  const lotId = await addLot(auction, { lotNumber: "1" });
  await placeBid(await addBidder(), lotId, 2000);
  await closeAuction(auction);
  await assertOperatorFails(
    buildWithdrawArgs(auction, "1"),
    /has closed as sold/,
  );
  assert.equal((await readByPath(`lots/${lotId}`)).state, "sold");
});
