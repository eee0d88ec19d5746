import assert from "node:assert/strict";
import { test } from "node:test";
import { addLot, openAuction, placeBid } from "../support/auctions.js";
import { db, readByPath, readWhere } from "../support/server.js";
import { addBidder, addDealer } from "../support/users.js";
import { addBackOfficeLot } from "./backOffice.js";
import { buildCatalogue } from "./catalogues.js";
import {
  assertOperatorFails,
  buildImportArgs,
  buildWithdrawArgs,
  runOperator,
} from "./commandLine.js";

const dealerId = await addDealer();
const bidder = await addBidder();

/** Opens an auction with lot 1, which equals the default catalogue row apart from `fields`. */
const setUpLot = async (fields) => {
  const auction = await openAuction();
  const lotId = await addLot(auction, { lotNumber: "1", dealerId, ...fields });
  const buildArgs = (cells, options) =>
    buildImportArgs(buildCatalogue([cells], options), auction, dealerId);
  return { auction, lotId, buildArgs };
};

const readLot = (lotId) => readByPath(`lots/${lotId}`);
const readSecret = (lotId) => readByPath(`lotSecrets/${lotId}`);
const readMedia = (lotId) => readWhere("media", "lotId", lotId);
const readMediaKeys = async (lotId) =>
  (await readMedia(lotId)).map(({ key }) => key);

test("a row with the stored values, however formatted, writes nothing", async () => {
  const { lotId, buildArgs } = await setUpLot({
    reservePrice: 5000,
    photos: ["a.jpg"],
  });
  const original = await readLot(lotId);
  const { stdout } = await runOperator(
    buildArgs({
      "reserve price": "5,000",
      photos: "a.jpg",
      region: "Nebraska",
    }),
  );
  assert.match(stdout, /0 updated, 1 unchanged/);
  assert.deepEqual(await readLot(lotId), original);
});

test("--dry-run lists a change without writing it", async () => {
  const { lotId, buildArgs } = await setUpLot({ reservePrice: 5000 });
  const { stdout } = await runOperator([...buildArgs({}), "--dry-run"]);
  assert.match(stdout, /Lot 1: reserve price from 5000 to blank/);
  assert.equal((await readSecret(lotId)).reservePrice, 5000);
});

test("a new starting price also sets the current price", async () => {
  const { lotId, buildArgs } = await setUpLot();
  await runOperator(buildArgs({ "starting price": "2000" }));
  const { startingPrice, currentPrice } = await readLot(lotId);
  assert.deepEqual([startingPrice, currentPrice], [2000, 2000]);
});

test("a correction advances updatedAt, which search follows", async () => {
  const { lotId, buildArgs } = await setUpLot();
  const original = await readLot(lotId);
  await runOperator(buildArgs({ model: "8345R" }));
  assert.ok((await readLot(lotId)).updatedAt > original.updatedAt);
});

test("a new reserve is stored in the secret, and the lot shows only its status", async () => {
  const { lotId, buildArgs } = await setUpLot();
  await runOperator(buildArgs({ "reserve price": "5000" }));
  const { reserveStatus, reservePrice } = await readLot(lotId);
  assert.deepEqual([reserveStatus, reservePrice], ["not-met", undefined]);
  assert.equal((await readSecret(lotId)).reservePrice, 5000);
});

test("an empty cell clears the stored value", async () => {
  const { lotId, buildArgs } = await setUpLot({ reservePrice: 5000 });
  await runOperator(buildArgs({ "reserve price": "", horsepower: "" }));
  const { reserveStatus, specs } = await readLot(lotId);
  assert.deepEqual([reserveStatus, specs.horsepower], ["none", null]);
  assert.equal((await readSecret(lotId)).reservePrice, null);
});

test("an omitted column keeps the stored value", async () => {
  const { lotId, buildArgs } = await setUpLot({
    reservePrice: 5000,
    photos: ["a.jpg"],
  });
  const original = await readLot(lotId);
  const omittedColumns = ["reserve price", "photos", "hours", "year"];
  await runOperator(
    buildArgs({ "starting price": "1500" }, { omittedColumns }),
  );

  const updated = await readLot(lotId);
  assert.deepEqual(updated, {
    ...original,
    startingPrice: 1500,
    currentPrice: 1500,
    updatedAt: updated.updatedAt,
  });
  assert.equal((await readSecret(lotId)).reservePrice, 5000);
  assert.deepEqual(await readMediaKeys(lotId), ["a.jpg"]);
});

test("new photos replace only the stored photos", async () => {
  const { lotId, buildArgs } = await setUpLot({
    photos: ["a.jpg", "b.jpg", "c.jpg"],
    videos: ["v.mp4"],
  });
  await runOperator(
    buildArgs({ photos: "c.jpg" }, { omittedColumns: ["videos"] }),
  );
  assert.deepEqual(await readMediaKeys(lotId), ["c.jpg", "v.mp4"]);
  assert.equal((await readLot(lotId)).photoKey, "c.jpg");
});

test("an empty photos cell deletes the photos", async () => {
  const { lotId, buildArgs } = await setUpLot({ photos: ["a.jpg"] });
  await runOperator(buildArgs({ photos: "" }));
  assert.deepEqual(await readMediaKeys(lotId), []);
  assert.equal((await readLot(lotId)).photoKey, null);
});

test("the price terms, machine and location of a lot with bids cannot change", async () => {
  const { lotId, buildArgs } = await setUpLot();
  await placeBid(bidder, lotId, 5000);
  const original = await readLot(lotId);
  const changedCells = {
    "starting price": "900",
    "reserve price": "4000",
    currency: "CAD",
    year: "2020",
    manufacturer: "Case",
    model: "340",
    hours: "10",
    mileage: "5",
    vin: "X1",
    city: "Regina",
    region: "SK",
    country: "CA",
    lat: "50.4",
    lng: "-104.6",
  };
  const stderr = await assertOperatorFails(
    buildArgs(changedCells),
    /14 problems/,
  );
  for (const column of Object.keys(changedCells)) {
    assert.ok(stderr.includes(`Row 2, ${column}: lot 1 has bids`), column);
  }
  assert.deepEqual(await readLot(lotId), original);
});

test("correcting the description and photos leaves the bids intact", async () => {
  const { lotId, buildArgs } = await setUpLot();
  await placeBid(bidder, lotId, 5000);
  await placeBid(await addBidder(), lotId, 3000);
  const originalLot = await readLot(lotId);
  const originalSecret = await readSecret(lotId);

  await runOperator(buildArgs({ description: "New tires.", photos: "a.jpg" }));
  const updatedLot = await readLot(lotId);
  assert.deepEqual(updatedLot, {
    ...originalLot,
    description: "New tires.",
    photoKey: "a.jpg",
    updatedAt: updatedLot.updatedAt,
  });
  assert.deepEqual(await readSecret(lotId), originalSecret);
});

test("a withdrawn lot is not modified", async () => {
  const { auction, lotId, buildArgs } = await setUpLot();
  await runOperator(buildWithdrawArgs(auction, "1"));
  const { stdout } = await runOperator(buildArgs({ "starting price": "2000" }));
  assert.match(stdout, /Withdrawn or closed, so left alone: 1/);
  const { state, startingPrice } = await readLot(lotId);
  assert.deepEqual([state, startingPrice], ["withdrawn", 1000]);
});

test("a stored lot that the file omits stays in the auction", async () => {
  const { lotId, buildArgs } = await setUpLot();
  const { stdout } = await runOperator(buildArgs({ "lot number": "2" }));
  assert.match(stdout, /Not in this file, so left alone: 1/);
  assert.equal((await readLot(lotId)).state, "live");
});

test("a lot number that lost its leading zeros is rejected", async () => {
  const { buildArgs } = await setUpLot({ lotNumber: "0042" });
  await assertOperatorFails(
    buildArgs({ "lot number": "42" }),
    /Row 2, lot number: .*already has lot 0042/,
  );
});

test("a back-office lot is corrected under its own id", async () => {
  const { auction, buildArgs } = await setUpLot();
  const lotId = await addBackOfficeLot(auction, { lotNumber: "gv1", dealerId });
  const { stdout } = await runOperator(buildArgs({ "lot number": "GV1" }));
  assert.match(stdout, /0 lots added, 1 updated/);
  assert.equal((await readLot(lotId)).specs.hours, 3140);
});

test("a photo that stays in the gallery keeps its stored dimensions", async () => {
  const { auction, buildArgs } = await setUpLot();
  const lotId = await addBackOfficeLot(auction, { lotNumber: "2", dealerId });
  const photo = { lotId, type: "photo", key: "a.jpg", width: 800, height: 600 };
  await db.collection("media").add({ ...photo, order: 0 });
  await runOperator(buildArgs({ "lot number": "2", photos: "b.jpg|a.jpg" }));
  assert.deepEqual(
    (await readMedia(lotId)).map(({ key, width }) => `${key} ${width}`),
    ["b.jpg null", "a.jpg 800"],
  );
});
