import { upperFirst } from "es-toolkit";
import { DEALERS } from "./dealers.js";
import { FILMED, VIEWS, photoKey, videoKey } from "./mediaKeys.js";
import { MODELS } from "./models.js";
import { createRandom } from "./random.js";
import { TOWNS } from "./towns.js";

const PRICED_IN_YEAR = 2027;
const DOLLARS_PER_USD = { USD: 1, CAD: 1.36 };
const FIRST_LOT_NUMBER = 1001;

const HISTORIES = [
  "One owner from new.",
  "Traded in on a newer model.",
  "Just off lease.",
  "From a retirement sale.",
  "Surplus after a fleet update.",
  "Always stored indoors.",
  "In regular use until last month.",
];
const CONDITIONS = {
  equipment: [
    "Serviced on schedule, with records.",
    "Through our shop this season and ready to work.",
    "Everything works as it should. The paint has faded on one side.",
    "A few dents and scratches, and no known faults.",
    "One seal weeps and will need replacing.",
    "Very clean for its age.",
  ],
  attachment: [
    "Straight, with no cracks or welds.",
    "Normal wear for its age.",
    "Wear parts were replaced last season.",
    "One tidy weld repair.",
  ],
};
const TERMS = [
  "Inspections are welcome on weekdays.",
  "We load at no charge.",
  "Call ahead to see it.",
  "Please collect within 14 days of the close.",
  "We can help to arrange hauling.",
];

const featureList = new Intl.ListFormat("en-GB");

const describe = (random, { features, kind }) => {
  const sure = random.pick(features);
  const fitted = features.filter((item) => item === sure || random.chance(0.5));
  return [
    random.pick(HISTORIES),
    `${upperFirst(featureList.format(fitted))}.`,
    random.pick(CONDITIONS[kind]),
    random.pick(TERMS),
  ].join(" ");
};

const galleryOf = (random, { category, paints }) => {
  const paint = random.pick(paints);
  const [right, left, close] = VIEWS;
  const sides = random.chance(0.5) ? [right, left] : [left, right];
  return {
    photos: [...sides, close].map((view) => photoKey(category, paint, view)),
    videos: FILMED[category] === paint ? [videoKey(category, paint)] : [],
  };
};

/** An amount as a person would choose it: 41,873 becomes 42,000. */
export const roundAmount = (amount) => Number(amount.toPrecision(2));

/**
 * One used machine of a model: its `listing`, without a lot number, and what it is `worth`
 * in the listing's currency, given its age and how hard it has worked.
 */
export const generateMachine = (
  random,
  model = random.pick(MODELS),
  town = random.pick(TOWNS),
) => {
  const year = random.whole(model.firstYear, model.lastYear);
  const age = PRICED_IN_YEAR - year;
  const wear = age * random.between(0.55, 1.35);
  const usage = (perYear) => (perYear ? Math.round(perYear * wear) : null);
  const worth =
    model.newPrice * 0.95 ** (age + wear) * DOLLARS_PER_USD[town.currency];
  const sellers = DEALERS.filter(({ sells }) => sells === model.industry);

  const listing = {
    dealerId: random.pick(sellers).id,
    industry: model.industry,
    kind: model.kind,
    category: model.category,
    manufacturer: model.manufacturer,
    model: model.model,
    year,
    specs: {
      hours: usage(model.hoursAYear),
      mileage: usage(model.milesAYear),
      horsepower: model.horsepower,
      vin: model.milesAYear ? `SAMPLE${random.whole(1e10, 1e11 - 1)}` : null,
    },
    description: describe(random, model),
    ...town,
    startingPrice: roundAmount(worth * random.between(0.2, 0.45)),
    reservePrice: random.chance(0.25)
      ? roundAmount(worth * random.between(0.5, 0.9))
      : null,
    ...galleryOf(random, model),
  };
  return { model, town, listing, worth };
};

/** Now and then leaves a field blank, as real catalogues do. */
export const withBlanks = (random, listing) => ({
  ...listing,
  ...(random.chance(listing.kind === "attachment" ? 0.3 : 0.01) && {
    year: null,
  }),
  ...(listing.kind === "attachment" &&
    random.chance(0.15) && { manufacturer: null }),
  ...(random.chance(0.01) && { model: null }),
  ...(random.chance(0.03) && { specs: { ...listing.specs, hours: null } }),
});

/** Believable listings, ready for `newLotRecords`. The same seed gives the same listings. */
export const generateListings = (count, seed = 1) => {
  const random = createRandom(seed);
  return Array.from({ length: count }, (_, index) => ({
    lotNumber: String(FIRST_LOT_NUMBER + index),
    ...withBlanks(random, generateMachine(random).listing),
  }));
};
