import { CA, MX, US } from "country-region-data";
import { deburr } from "es-toolkit/string";

const plain = (text) =>
  deburr(text)
    .toLowerCase()
    .replace(/[^a-z]/g, "");

// Mexican states go by their everyday names, since their codes mean little to buyers.
const everydayName = (name) =>
  name.replace(/ de (Zaragoza|Ocampo|Arteaga)$/, "");

const describe = ([name, code, regions], otherNames) => ({
  code,
  name,
  spellings: [name, code, ...otherNames].map(plain),
  regions: regions.map(([fullName, shortCode]) => {
    const label = everydayName(fullName);
    return {
      value: code === "MX" ? label : shortCode,
      label,
      spellings: [fullName, label, shortCode].map(plain),
    };
  }),
});

export const COUNTRIES = [
  describe(US, ["USA", "United States of America"]),
  describe(CA, ["CAN"]),
  describe(MX, ["MEX"]),
];

const spelled = (choices, text) => {
  const spelling = plain(text);
  return choices.find(({ spellings }) => spellings.includes(spelling));
};

export const regionsOf = (country) =>
  COUNTRIES.find(({ code }) => code === country)?.regions ?? [];

/** "USA" and "united states" give "US". Undefined when it is none of ours. */
export const readCountry = (text) => spelled(COUNTRIES, text)?.code;

/** "Texas" and "tx" give "TX"; "NLE" gives "Nuevo León". Undefined when the country has none such. */
export const readRegion = (country, text) =>
  spelled(regionsOf(country), text)?.value;

const EXTENTS = {
  US: { south: 17, north: 72, west: -180, east: -64 },
  CA: { south: 41, north: 84, west: -142, east: -52 },
  MX: { south: 14, north: 33, west: -119, east: -86 },
};

/** Whether a position is in the box around a country. It catches slips, and draws no border. */
export const liesIn = (country, lat, lng) => {
  const { south, north, west, east } = EXTENTS[country];
  return lat >= south && lat <= north && lng >= west && lng <= east;
};
