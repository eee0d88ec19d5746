import assert from "node:assert/strict";
import { test } from "node:test";
import { FieldValue, Timestamp } from "firebase-admin/firestore";
import { generateListings } from "../../dev/samples/generateListings.js";
import { DAY_MS } from "../../functions/auction/windows.js";
import {
  LISTING,
  addLots,
  placeBid,
  closeAuction,
  openAuction,
} from "../support/auctions.js";
import { plainSearch } from "../support/plainSearch.js";
import {
  callFunction,
  db,
  waitUntil,
  readByPath,
  readWhere,
  setClock,
} from "../support/server.js";
import { addBidder } from "../support/users.js";

const search = (query) => callFunction("searchLots", query);

const idsOf = (lots) => lots.map(({ id }) => id);

const expectLots = (query, ids) =>
  waitUntil(async () => {
    const reply = await search(query);
    assert.deepEqual(idsOf(reply.lots), ids);
    return reply;
  });

const writeAsBackOffice = (id, fields) =>
  db
    .doc(`lots/${id}`)
    .set(
      { ...fields, updatedAt: FieldValue.serverTimestamp() },
      { merge: true },
    );

test("a guest pages through a catalogue in order", async () => {
  const auction = await openAuction();
  const ids = await addLots(auction, generateListings(230));

  const first = await waitUntil(async () => {
    const reply = await search();
    assert.equal(reply.total, 230);
    return reply;
  });
  assert.deepEqual(idsOf(first.lots), ids.slice(0, 24));
  assert.deepEqual(first.facets.endAt, [{ value: auction.endAt, count: 230 }]);

  const stored = await readWhere("lots", "auctionId", auction.id);
  for (const query of [
    { filters: { industry: ["farming"] }, sort: "year", direction: "desc" },
    { filters: { price: { min: 9000 } }, sort: "lotNumber", direction: "desc" },
  ]) {
    const seen = [];
    let cursor = null;
    do {
      const page = await search({ ...query, cursor });
      seen.push(...page.lots);
      ({ cursor } = page);
    } while (cursor);
    assert.ok(seen.length > 24);
    assert.deepEqual(seen, plainSearch(stored, query, first.serverTime));
  }
});

test("search follows a bid, an edit, a withdrawal and the close", async () => {
  const auction = await openAuction();
  const [kept, pulled] = await addLots(auction, [{ reservePrice: 76543 }, {}]);
  await expectLots({ text: "jd 8320" }, [kept, pulled]);

  await placeBid(await addBidder(), kept, 54321);
  await placeBid(await addBidder(), kept, 4000);
  const { lots } = await expectLots({ filters: { price: { min: 4050 } } }, [
    kept,
  ]);
  assert.equal(lots[0].currentPrice, 4050);
  assert.doesNotMatch(JSON.stringify(lots), /\b(54321|76543)\b/);

  await writeAsBackOffice(pulled, { model: "9620RX" });
  await expectLots({ text: "9620" }, [pulled]);
  await expectLots({ text: "8320" }, [kept]);

  await writeAsBackOffice(pulled, { state: "withdrawn" });
  await expectLots({}, [kept]);

  await setClock(auction.endAt);
  assert.equal((await search()).total, 0);
  await closeAuction(auction);
  assert.equal((await search()).total, 0);
});

test("an upcoming lot from the back office is found without its optional fields", async () => {
  const auction = await openAuction();
  const { specs, year, manufacturer, model, description, ...bare } = LISTING;
  const id = crypto.randomUUID();
  await writeAsBackOffice(id, {
    ...bare,
    lotNumber: "b7",
    currentPrice: 1000,
    bidCount: 0,
    state: "upcoming",
    endAt: Timestamp.fromMillis(auction.endAt + 7 * DAY_MS),
  });

  await waitUntil(async () =>
    assert.deepEqual((await search({ text: "tractor", sort: "model" })).lots, [
      await readByPath(`lots/${id}`),
    ]),
  );
  await expectLots({ filters: { hours: { max: 100 } } }, []);
});

test("lots are ordered and bounded by distance", async () => {
  const [toronto, omaha, nowhere, kearney] = await addLots(
    await openAuction(),
    [
      { lat: 43.65, lng: -79.38 },
      { lat: 41.26, lng: -95.93 },
      { lat: null, lng: null },
      {},
    ],
  );
  const near = { lat: LISTING.lat, lng: LISTING.lng };
  const sort = "distance";

  await expectLots({ near, sort }, [kearney, omaha, toronto, nowhere]);
  await expectLots({ near, sort, direction: "desc" }, [
    toronto,
    omaha,
    kearney,
    nowhere,
  ]);
  await expectLots({ near, filters: { withinKm: 280 } }, [omaha, kearney]);
  await expectLots({ near, filters: { withinKm: 260 } }, [kearney]);
});

test("null means absent, everywhere", async () => {
  const ids = await addLots(await openAuction(), [{ year: null }]);
  const nulls = {
    text: null,
    sort: null,
    direction: null,
    cursor: null,
    pageSize: null,
    near: null,
  };
  await expectLots(null, ids);
  await expectLots({ ...nulls, filters: null }, ids);
  await expectLots(
    {
      filters: {
        kind: null,
        region: [],
        price: null,
        year: { min: null, max: null },
        withinKm: null,
      },
    },
    ids,
  );
});

test("a bad request is refused, and told why", async () => {
  const [first] = await addLots(await openAuction(), [{}, {}]);
  const { cursor } = await expectLots({ sort: "year", pageSize: 1 }, [first]);
  const BAD_CURSOR = /That cursor is not from this search/;

  for (const [query, message] of [
    ["tractor", /A search takes only: text, filters/],
    [{ text: "x".repeat(201) }, /at most 200 characters/],
    [{ text: { like: "x" } }, /must be text/],
    [{ filters: { colour: ["red"] } }, /filters takes only: industry/],
    [{ filters: { industry: "farming" } }, /industry filter takes a list/],
    [{ filters: { region: [7] } }, /region filter takes a list/],
    [{ filters: { region: Array(501).fill("NE") } }, /up to 500/],
    [{ filters: { year: { min: "2019" } } }, /must be numbers/],
    [{ filters: { year: { from: 2019 } } }, /takes only: min, max/],
    [{ filters: { price: { min: 2, max: 1 } } }, /min is above its max/],
    [{ sort: "price" }, /sort must be one of: lotNumber/],
    [{ direction: "up" }, /direction must be one of: asc, desc/],
    [{ pageSize: 101 }, /from 1 to 100/],
    [{ pageSize: 2.5 }, /must be whole/],
    [{ sort: "distance" }, /needs your position/],
    [{ filters: { withinKm: 50 } }, /needs your position/],
    [{ filters: { withinKm: 0 } }, /above 0/],
    [{ near: { lat: 91, lng: 0 } }, /lat must be a number from -90 to 90/],
    [{ cursor: "page 2" }, BAD_CURSOR],
    [{ cursor: 2 }, BAD_CURSOR],
    [{ cursor, sort: "model" }, BAD_CURSOR],
    [{ cursor, sort: "year", direction: "desc" }, BAD_CURSOR],
  ]) {
    await assert.rejects(search(query), { reason: "invalid", message });
  }
});
