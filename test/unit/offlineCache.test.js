import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "es-toolkit";
import {
  MAX_CACHE_BYTES,
  MAX_PERSISTED_PAGES,
  selectPersistedQueries,
} from "../../src/services/cache/persistedQueries.js";
import {
  getLotKey,
  getUserKey,
  getViewerKey,
  isUnauthorizedKey,
} from "../../src/services/cache/queryKeys.js";

const createQuery = (queryKey, data, dataUpdatedAt = 0) => ({
  queryKey,
  state: { data, dataUpdatedAt },
});

const selectKeys = (queries) =>
  selectPersistedQueries(queries).map(({ queryKey }) => queryKey);

/** Each query takes 40% of the limit, in two-byte characters. */
const createLargeQuery = (queryKey, dataUpdatedAt) =>
  createQuery(
    queryKey,
    { text: "é".repeat(MAX_CACHE_BYTES / 5) },
    dataUpdatedAt,
  );

test("the oldest queries are evicted to stay within MAX_CACHE_BYTES", () => {
  const queries = range(4).map((index) =>
    createLargeQuery(["search", index], index),
  );
  assert.deepEqual(selectKeys(queries), [
    ["search", 3],
    ["search", 2],
  ]);
});

test("a user's own query is kept in preference to newer public ones", () => {
  const watchesKey = getUserKey("user-1", "watches");
  const queries = [
    createLargeQuery(["search", 1], 1),
    createLargeQuery(["search", 2], 2),
    createLargeQuery(watchesKey, 0),
  ];
  assert.deepEqual(selectKeys(queries), [watchesKey, ["search", 2]]);
});

test("a lot is persisted only if a private query references it", () => {
  const watchesKey = getUserKey("user-1", "watches");
  const queries = [
    createQuery(watchesKey, [{ lotId: "a" }]),
    createQuery(getLotKey("a"), {}),
    createQuery(getLotKey("b"), {}),
  ];
  assert.deepEqual(selectKeys(queries), [watchesKey, getLotKey("a")]);
});

test("an infinite query keeps its first MAX_PERSISTED_PAGES pages", () => {
  const [{ state }] = selectPersistedQueries([
    createQuery(["search"], { pages: range(9), pageParams: range(9) }),
  ]);
  assert.deepEqual(state.data, {
    pages: range(MAX_PERSISTED_PAGES),
    pageParams: range(MAX_PERSISTED_PAGES),
  });
});

const VIEWER = { userId: "user-1", dealerId: "dealer-1" };

for (const [description, queryKey, expected] of [
  ["a public key", getLotKey("a"), false],
  ["the viewer's own key", getViewerKey(VIEWER, "threads"), false],
  ["another user's key", getUserKey("user-2", "profile"), true],
  [
    "a former dealer's key",
    getViewerKey({ ...VIEWER, dealerId: "dealer-2" }, "threads"),
    true,
  ],
]) {
  test(`isUnauthorizedKey is ${expected} for ${description}`, () => {
    assert.equal(isUnauthorizedKey(queryKey, VIEWER), expected);
  });
}
