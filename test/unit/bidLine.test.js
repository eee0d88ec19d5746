import assert from "node:assert/strict";
import { test } from "node:test";
import { createLines } from "../../functions/bids/line.js";

test("a turn takes those waiting, in order, up to its limit", async () => {
  const turns = [];
  const join = createLines(async (key, items) => {
    turns.push(`${key}:${items}`);
    return items.map((item) => item * 10);
  }, 3);
  const results = await Promise.all([
    ...[1, 2, 3, 4, 5].map((item) => join("hot", item)),
    join("quiet", 6),
  ]);
  assert.deepEqual(results, [10, 20, 30, 40, 50, 60]);
  assert.deepEqual(turns, ["hot:1", "quiet:6", "hot:2,3,4", "hot:5"]);
});

test("a turn that fails does not stop its line", async () => {
  const join = createLines(async (_, items) => {
    if (items.includes("bad")) throw new Error("failed");
    return items;
  }, 10);
  const [bad, next] = [join("lot", "bad"), join("lot", "next")];
  await assert.rejects(bad, /failed/);
  assert.equal(await next, "next");
  assert.equal(await join("lot", "later"), "later");
});
