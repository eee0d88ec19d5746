import { generateMachine, roundAmount } from "./generateListings.js";
import { VIEWS, photoKey } from "./mediaKeys.js";
import { MODELS } from "./models.js";
import { BIDDER, DEALER, RIVALS } from "./people.js";
import { TOWNS } from "./towns.js";

// The lots that give the test logins something to see on every screen.

const [FIRST, SECOND, THIRD] = RIVALS;

/** `reserve` and each `[person, max]` bid are shares of the machine's worth. */
const storyLot = (
  random,
  { lotNumber, model, city, reserve, bids, watched },
) => {
  const machine = generateMachine(
    random,
    MODELS.find((each) => each.model === model),
    TOWNS.find((town) => town.city === city),
  );
  const amountOf = (share) => roundAmount(machine.worth * share);
  const isFarming = machine.listing.industry === "farming";
  return {
    ...machine,
    listing: {
      ...machine.listing,
      ...(isFarming && { dealerId: DEALER.dealerId }),
      lotNumber,
      reservePrice: reserve ? amountOf(reserve) : null,
    },
    bids: bids.map(([person, share], round) => ({
      person,
      amount: amountOf(share),
      round,
    })),
    watched,
  };
};

const lot4412 = (random) => {
  const lot = storyLot(random, {
    lotNumber: "4412",
    model: "8320R",
    city: "Kearney",
    bids: [],
    watched: true,
  });
  return {
    ...lot,
    listing: {
      ...lot.listing,
      year: 2019,
      specs: { ...lot.listing.specs, hours: 3140 },
      description:
        "One owner and always shedded. Infinitely variable transmission, suspended front axle, five remotes, front weights and LED lights. Rear tires are at about 70%. Serviced at 3,100 hours, with records from new. Inspections are welcome on weekdays, and we load at no charge.",
      startingPrice: 60_000,
      reservePrice: 125_000,
      photos: VIEWS.map((view) => photoKey("Tractors", "green", view)),
    },
    bids: [
      [FIRST, 90_000],
      [SECOND, 75_000],
      [THIRD, 110_000],
      [SECOND, 120_000],
      [BIDDER, 142_000],
      [FIRST, 130_000],
      [THIRD, 142_500],
    ].map(([person, amount], round) => ({ person, amount, round })),
    messages: [
      [
        BIDDER,
        "Has it had any transmission work? I'd like to see it run before the close.",
      ],
      [
        DEALER,
        "None, just the scheduled services. Come by any time after 7 and we'll have it warmed up.",
      ],
    ],
  };
};

const THIS_WEEK = [
  // Leading, in each currency.
  {
    lotNumber: "4413",
    model: "KX057-5",
    city: "Tulsa",
    bids: [
      [FIRST, 0.7],
      [BIDDER, 0.9],
    ],
  },
  {
    lotNumber: "4414",
    model: "Magnum 280",
    city: "Brandon",
    bids: [
      [BIDDER, 0.85],
      [SECOND, 0.65],
    ],
  },
  // Leading below a reserve that the max covers.
  {
    lotNumber: "4415",
    model: "T680",
    city: "Gary",
    reserve: 0.8,
    bids: [
      [THIRD, 0.55],
      [BIDDER, 0.95],
    ],
  },
  // Outbid by a proxy.
  {
    lotNumber: "4416",
    model: "S770",
    city: "Ames",
    bids: [
      [SECOND, 0.95],
      [BIDDER, 0.7],
    ],
  },
  // Only watched.
  {
    lotNumber: "4417",
    model: "320",
    city: "Monterrey",
    bids: [[FIRST, 0.6]],
    watched: true,
  },
  {
    lotNumber: "4418",
    model: "T7.230",
    city: "Salina",
    bids: [],
    watched: true,
  },
];

const LAST_WEEK = [
  // Won.
  {
    lotNumber: "4401",
    model: "560M",
    city: "Grand Island",
    bids: [
      [FIRST, 0.9],
      [BIDDER, 1.1],
    ],
  },
  // Lost.
  {
    lotNumber: "4402",
    model: "F-350",
    city: "Waco",
    bids: [
      [BIDDER, 0.9],
      [SECOND, 1.1],
    ],
  },
  // Highest, but below the reserve.
  {
    lotNumber: "4403",
    model: "420F2",
    city: "Greeley",
    reserve: 1.1,
    bids: [
      [THIRD, 0.7],
      [BIDDER, 0.85],
    ],
  },
];

export const thisWeeksStory = (random) => [
  lot4412(random),
  ...THIS_WEEK.map((lot) => storyLot(random, lot)),
];

export const lastWeeksStory = (random) =>
  LAST_WEEK.map((lot) => storyLot(random, lot));
