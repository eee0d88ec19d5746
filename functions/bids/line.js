/**
 * Lines that form by key. `serve(key, items)` gets up to `limit` of the items that are waiting,
 * in the order they joined, and returns a result for each. A key is served one turn at a time.
 * Returns `join(key, item)`, which resolves with that item's result.
 */
export const createLines = (serve, limit) => {
  const lines = new Map();

  const serveUntilEmpty = async (key, line) => {
    while (line.length > 0) {
      const turn = line.splice(0, limit);
      try {
        const results = await serve(
          key,
          turn.map(({ item }) => item),
        );
        turn.forEach(({ resolve }, index) => resolve(results[index]));
      } catch (error) {
        turn.forEach(({ reject }) => reject(error));
      }
    }
    lines.delete(key);
  };

  return (key, item) =>
    new Promise((resolve, reject) => {
      const waiting = { item, resolve, reject };
      if (lines.has(key)) {
        lines.get(key).push(waiting);
      } else {
        lines.set(key, [waiting]);
        serveUntilEmpty(key, lines.get(key));
      }
    });
};
