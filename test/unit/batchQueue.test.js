import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { createBatchQueue } from "../../functions/bids/batchQueue.js";

test("a batch holds a key's queued items in order, up to maxBatchSize", async () => {
  const batches = [];
  const enqueue = createBatchQueue(async (key, getBatch) => {
    const items = getBatch();
    batches.push(`${key}:${items}`);
    return items.map((item) => item * 10);
  }, 3);
  const results = await Promise.all([
    ...[1, 2, 3, 4, 5].map((item) => enqueue("hot", item)),
    enqueue("quiet", 6),
  ]);
  assert.deepEqual(results, [10, 20, 30, 40, 50, 60]);
  assert.deepEqual(batches, ["hot:1", "quiet:6", "hot:2,3,4", "hot:5"]);
});

test("a retry's batch includes the items enqueued since the first attempt", async () => {
  const attempts = [];
  const enqueue = createBatchQueue(async (_, getBatch) => {
    attempts.push(getBatch());
    await setImmediate();
    attempts.push(getBatch());
    return attempts.at(-1);
  }, 10);
  const results = await Promise.all([enqueue("lot", 1), enqueue("lot", 2)]);
  assert.deepEqual(results, [1, 2]);
  assert.deepEqual(attempts, [[1], [1, 2]]);
});

test("a failed batch does not stop its queue", async () => {
  const enqueue = createBatchQueue(async (_, getBatch) => {
    const items = getBatch();
    if (items.includes("bad")) throw new Error("failed");
    return items;
  }, 10);
  const [failed, next] = [enqueue("lot", "bad"), enqueue("lot", "next")];
  await assert.rejects(failed, /failed/);
  assert.equal(await next, "next");
  assert.equal(await enqueue("lot", "later"), "later");
});
