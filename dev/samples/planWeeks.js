import { range, uniqBy } from "es-toolkit";
import { nextClose } from "../../functions/auction/calendar.js";
import { DAY_MS } from "../../functions/auction/windows.js";
import {
  generateMachine,
  roundAmount,
  withBlanks,
} from "./generateListings.js";
import { RIVALS } from "./people.js";
import { createRandom } from "./random.js";
import { lastWeeksStory, thisWeeksStory } from "./storyLots.js";
import { TOWNS } from "./towns.js";

// A planned lot has a `listing` and `bids`, each `{ person, amount, round }`.

/** A week's bids are placed in this many rounds, spread over its bidding window. */
export const ROUNDS = 7;

const LOTS_A_WEEK = 150;
const PAST_WEEKS = 4;

const weekNumber = (endAt) => Math.floor(endAt / (7 * DAY_MS));

/** Different rivals, whose maximums climb in even steps from the starting price to `top`. */
const climbingBids = (random, { startingPrice }, top, count) => {
  const firstRival = random.whole(0, RIVALS.length - count);
  return range(count).map((step) => ({
    person: RIVALS[firstRival + step],
    amount: roundAmount(
      startingPrice + ((top - startingPrice) * (step + 1)) / count,
    ),
  }));
};

/** A week's catalogue depends only on its date, so it is the same upcoming and open. */
const catalogueOf = (endAt) => {
  const random = createRandom(weekNumber(endAt));
  const firstNumber = 5001 + (weekNumber(endAt) % 4) * 200;
  return range(LOTS_A_WEEK).map((index) => {
    const machine = generateMachine(random);
    const top = machine.worth * random.between(0.7, 1);
    const bids = climbingBids(random, machine.listing, top, random.whole(0, 4));
    const firstRound = random.whole(0, ROUNDS - bids.length);
    return {
      ...machine,
      listing: {
        ...withBlanks(random, machine.listing),
        lotNumber: String(firstNumber + index),
      },
      bids: bids.map((bid, step) => ({ ...bid, round: firstRound + step })),
    };
  });
};

/** Another machine like this lot's, bid up to about its worth. */
const pastLotLike = (random, { model, town }, { sells }) => {
  const { listing, worth } = generateMachine(
    random,
    model,
    random.pick(TOWNS.filter(({ currency }) => currency === town.currency)),
  );
  const price = worth * random.between(0.92, 1.08);
  const losers = random.whole(1, 3);
  // The winner's max is one step above the price. Placed first, it outbids nobody, so no alert is due.
  const top = price + (price - listing.startingPrice) / losers;
  return {
    listing: {
      ...listing,
      reservePrice: sells ? null : roundAmount(top * 1.1),
    },
    bids: climbingBids(random, listing, top, losers + 1).map((bid, step) => ({
      ...bid,
      round: step === losers ? 0 : ROUNDS - 1,
    })),
  };
};

/** Three or more sales of each model in each currency that it is offered in, and a few that fail. */
const historyFor = (random, lots) =>
  uniqBy(lots, ({ model, town }) => `${model.model} ${town.currency}`)
    .flatMap((lot) => {
      const sales = lot.listing.lotNumber === "4412" ? 9 : random.whole(3, 4);
      const failures = random.chance(0.3) ? 1 : 0;
      return range(sales + failures).map((index) =>
        pastLotLike(random, lot, { sells: index < sales }),
      );
    })
    .map((lot, index) => ({
      ...lot,
      listing: { ...lot.listing, lotNumber: String(7001 + index) },
    }));

/** The sample auctions around the one that ends at `endAt`, oldest first, as `{ endAt, lots }`. */
export const planWeeks = (endAt) => {
  const random = createRandom(endAt);
  const open = [...thisWeeksStory(random), ...catalogueOf(endAt)];
  const history = historyFor(random, open);
  const upcoming = nextClose(endAt);

  return [
    ...range(PAST_WEEKS).map((week) => ({
      endAt: nextClose(endAt - 1, week - PAST_WEEKS),
      lots: [
        ...(week === PAST_WEEKS - 1 ? lastWeeksStory(random) : []),
        ...history.filter((_, index) => index % PAST_WEEKS === week),
      ],
    })),
    { endAt, lots: open },
    {
      endAt: upcoming,
      lots: catalogueOf(upcoming).map((lot) => ({ ...lot, bids: [] })),
    },
  ];
};
