import assert from "node:assert/strict";
import path from "node:path";
import readline from "node:readline";
import { before, describe, test } from "node:test";
import { closeDate, nextClose } from "../../functions/auction/calendar.js";
import { CLOSING_MS, windowsOf } from "../../functions/auction/windows.js";
import { lotIdOf } from "../../functions/catalogue/records.js";
import { addLot, openAuction, placeBid } from "../support/auctions.js";
import { readByPath, readWhere, setClock } from "../support/server.js";
import { addBidder, addDealer } from "../support/users.js";
import { buildCatalogue } from "./catalogues.js";
import {
  assertOperatorFails,
  buildImportArgs,
  runOperator,
  spawnOperator,
} from "./commandLine.js";

const dealerId = await addDealer();

const buildArgs = (rows, auction) =>
  buildImportArgs(buildCatalogue(rows), auction, dealerId);

const readLots = (auction) => readWhere("lots", "auctionId", auction.id);

/** Returns the `id` and `endAt` of a future auction that has no document yet. */
const getUnstoredAuction = async () => {
  const endAt = nextClose((await openAuction()).endAt);
  return { id: closeDate(endAt), endAt };
};

describe("the first import for a Wednesday", () => {
  let auction, lotId, stdout;
  before(async () => {
    auction = await getUnstoredAuction();
    lotId = lotIdOf(auction, "0042");
    const row = {
      "lot number": "0042",
      "reserve price": "$5,000.00",
      photos: "a.jpg|b.jpg",
      videos: "v.mp4",
      vin: "SAMPLE42",
    };
    ({ stdout } = await runOperator(buildArgs([row, {}], auction)));
  });

  test("prints its progress and counts", () => {
    assert.match(stdout, /Writing: 2 of 2 lots\nImported: 2 lots added/);
  });

  test("creates the auction", async () => {
    assert.deepEqual(await readByPath(`auctions/${auction.id}`), {
      id: auction.id,
      ...windowsOf(auction.endAt),
      state: "scheduled",
    });
  });

  test("stores the public lot", async () => {
    const lot = await readByPath(`lots/${lotId}`);
    assert.deepEqual(lot, {
      ...lot,
      lotNumber: "0042",
      dealerId,
      state: "upcoming",
      endAt: auction.endAt,
      currentPrice: 1000,
      bidCount: 0,
      reserveStatus: "not-met",
      photoKey: "a.jpg",
      specs: { hours: 3140, mileage: null, horsepower: 320, vin: "SAMPLE42" },
    });
  });

  test("stores the reserve only in the secret", async () => {
    assert.equal((await readByPath(`lots/${lotId}`)).reservePrice, undefined);
    assert.equal((await readByPath(`lotSecrets/${lotId}`)).reservePrice, 5000);
  });

  test("stores the photos before the videos", async () => {
    const media = await readWhere("media", "lotId", lotId);
    assert.deepEqual(
      media.map(({ order, type, key }) => `${order} ${type} ${key}`),
      ["0 photo a.jpg", "1 photo b.jpg", "2 video v.mp4"],
    );
  });
});

test("a lot imported into a live auction accepts bids immediately", async () => {
  const auction = await openAuction();
  const bidder = await addBidder();
  await runOperator(buildArgs([{}], auction));
  const lotId = lotIdOf(auction, "1");
  const { status } = await placeBid(bidder, lotId, 1000, { type: "live" });
  assert.equal(status, "leading");
});

test("a file with an invalid row writes nothing", async () => {
  const auction = await getUnstoredAuction();
  await assertOperatorFails(
    buildArgs([{}, { year: "soon" }, { lng: "99" }], auction),
    /Nothing was written\.\nRow 3, year: .*\nRow 4, lng: /,
  );
  assert.equal(await readByPath(`auctions/${auction.id}`), null);
  assert.deepEqual(await readLots(auction), []);
});

test("--dry-run writes nothing", async () => {
  const auction = await getUnstoredAuction();
  const { stdout } = await runOperator([
    ...buildArgs([{}], auction),
    "--dry-run",
  ]);
  assert.match(stdout, /Dry run: 1 lot added/);
  assert.equal(await readByPath(`auctions/${auction.id}`), null);
  assert.deepEqual(await readLots(auction), []);
});

test("a relative path resolves against the directory where npm was run", async () => {
  const auction = await openAuction();
  const [command, file, ...options] = buildArgs([{}], auction);
  await runOperator([command, path.basename(file), ...options], {
    INIT_CWD: path.dirname(file),
  });
  assert.equal((await readLots(auction)).length, 1);
});

test("an unknown dealer is rejected", async () => {
  await assertOperatorFails(
    buildImportArgs(buildCatalogue([{}]), await openAuction(), "unknown"),
    /no dealer "unknown"/,
  );
});

for (const [description, date, expectedMessage] of [
  [
    "a date that is not a Wednesday",
    "2027-03-11",
    /is a Thursday\. Auctions close on a Wednesday/,
  ],
  [
    "a date in another format",
    "03/10/2027",
    /not a date in the form YYYY-MM-DD/,
  ],
  ["a missing file", "2027-03-10", /Cannot read .*missing\.csv/],
]) {
  test(`${description} is rejected`, () =>
    assertOperatorFails(
      [
        "import-lots",
        "missing.csv",
        `--dealer=${dealerId}`,
        `--closes=${date}`,
      ],
      expectedMessage,
    ));
}

test("another dealer's lot number is rejected", async () => {
  const auction = await openAuction();
  await addLot(auction, { lotNumber: "2", dealerId: "other" });
  const originalLots = await readLots(auction);
  await assertOperatorFails(
    buildArgs([{}, {}], auction),
    /Row 3, lot number: lot 2 belongs to another dealer, other/,
  );
  assert.deepEqual(await readLots(auction), originalLots);
});

for (const [state, elapsedMs] of Object.entries({
  closing: 0,
  closed: CLOSING_MS,
})) {
  test(`an import into a ${state} auction is rejected`, async () => {
    const auction = await openAuction();
    await setClock(auction.endAt + elapsedMs);
    await assertOperatorFails(
      buildArgs([{}], auction),
      /has closed\. Nothing was written/,
    );
    assert.deepEqual(await readLots(auction), []);
  });
}

test("a killed import is completed by a second run", async () => {
  const auction = await openAuction();
  const rowCount = 900;
  const row = { photos: "killed-import.jpg", "reserve price": "76543" };
  const args = buildArgs(Array(rowCount).fill(row), auction);

  const child = spawnOperator(args);
  for await (const line of readline.createInterface({ input: child.stdout })) {
    if (line.startsWith("Writing")) child.kill("SIGKILL");
  }
  await runOperator(args);

  for (const documents of [
    await readLots(auction),
    await readWhere("lotSecrets", "reservePrice", 76543),
    await readWhere("media", "key", "killed-import.jpg"),
  ]) {
    const imported = documents.filter(({ id }) => id.startsWith(auction.id));
    assert.equal(imported.length, rowCount);
  }
});
