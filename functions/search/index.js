import {
  similarSales,
  similarSalesSchema,
} from "../comparables/similarSales.js";
import { callable } from "../platform/callable.js";
import { findLot } from "./findLot.js";
import { followLots } from "./followLots.js";
import { findLotSchema, searchSchema } from "./input.js";
import { createLotIndex } from "./lotIndex.js";

/** Finding lots. All of it is open to guests. */
export const createSearch = (context) => {
  const { db, clock } = context;
  const index = createLotIndex();
  const catchUp = followLots(db, index.put);

  return {
    functions: {
      searchLots: callable(
        context,
        {
          input: searchSchema,
          memory: "1GiB",
          timeoutSeconds: 120,
          minInstances: 1,
        },
        async ({ input }) => {
          await catchUp();
          return index.search(input, clock.now());
        },
      ),
      findLot: callable(
        context,
        { input: findLotSchema, timeoutSeconds: 30 },
        async ({ input, arrivedAt }) => ({
          lot: await findLot(db, input.lotNumber, arrivedAt),
        }),
      ),
      similarSales: callable(
        context,
        { input: similarSalesSchema, timeoutSeconds: 30 },
        ({ input }) => similarSales(db, input.lotId),
      ),
    },
  };
};
