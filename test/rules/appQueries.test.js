import { beforeEach, test } from "node:test";
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { getDocs } from "firebase/firestore";
import * as queries from "../../src/services/firebase/queries.js";
import {
  DEALER_ID,
  clients,
  seedDocuments,
} from "../support/rulesEnvironment.js";

const PARAMETERS = {
  lotId: "lot-1",
  auctionId: "2027-03-10",
  threadId: "lot-1_bidder",
  time: Date.now(),
  count: 30,
};

const BIDDER_QUERIES = [
  queries.buildAlertsQuery,
  queries.buildBidderUnreadQuery,
  queries.buildClosedBidsQuery,
  queries.buildMessagesQuery,
  queries.buildRecentBidsQuery,
  queries.buildThreadsQuery,
  queries.buildWatchesQuery,
];

const DEALER_QUERIES = [
  queries.buildDealerUnreadQuery,
  queries.buildMessagesQuery,
  queries.buildThreadsQuery,
];

const PUBLIC_QUERIES = Object.values(queries).filter(
  (buildQuery) => ![...BIDDER_QUERIES, ...DEALER_QUERIES].includes(buildQuery),
);

const runQuery = (buildQuery, client, owner) =>
  getDocs(buildQuery(client, { ...PARAMETERS, ...owner }));

beforeEach(() =>
  seedDocuments({
    "threads/lot-1_bidder": { bidderId: "bidder", dealerId: DEALER_ID },
  }),
);

for (const buildQuery of PUBLIC_QUERIES) {
  test(`a guest can run ${buildQuery.name}`, () =>
    assertSucceeds(
      runQuery(buildQuery, clients.guest, { dealerId: DEALER_ID }),
    ));
}

for (const buildQuery of BIDDER_QUERIES) {
  test(`only the bidder can run their ${buildQuery.name}`, async () => {
    const owner = { userId: "bidder" };
    await assertSucceeds(runQuery(buildQuery, clients.bidder, owner));
    for (const client of [clients.guest, clients.rival, clients.otherDealer])
      await assertFails(runQuery(buildQuery, client, owner));
  });
}

for (const buildQuery of DEALER_QUERIES) {
  test(`only a linked user can run the dealer's ${buildQuery.name}`, async () => {
    const runAsUser = (userId) =>
      runQuery(buildQuery, clients[userId], { userId, dealerId: DEALER_ID });
    await assertSucceeds(runAsUser("dealer"));
    for (const userId of ["rival", "otherDealer", "unlinkedDealer"])
      await assertFails(runAsUser(userId));
  });
}
