/**
 * Creates one FIFO queue for each key, and processes one batch of a key at a time.
 *
 * `processBatch(key, getBatch)` returns one result for each item of the last `getBatch()` call.
 * `getBatch()` returns the first `maxBatchSize` items in the queue, so calling it again on a
 * retry also picks up the items that were enqueued in the meantime.
 *
 * Returns `enqueue(key, item)`, which resolves with that item's result.
 */
export const createBatchQueue = (processBatch, maxBatchSize) => {
  const queues = new Map();

  const drainQueue = async (key, queue) => {
    while (queue.length > 0) {
      let batch = queue.slice(0, maxBatchSize);
      const getBatch = () => {
        batch = queue.slice(0, maxBatchSize);
        return batch.map(({ item }) => item);
      };
      try {
        const results = await processBatch(key, getBatch);
        batch.forEach(({ resolve }, index) => resolve(results[index]));
      } catch (error) {
        batch.forEach(({ reject }) => reject(error));
      }
      queue.splice(0, batch.length);
    }
    queues.delete(key);
  };

  return (key, item) =>
    new Promise((resolve, reject) => {
      const task = { item, resolve, reject };
      if (queues.has(key)) {
        queues.get(key).push(task);
      } else {
        queues.set(key, [task]);
        drainQueue(key, queues.get(key));
      }
    });
};
