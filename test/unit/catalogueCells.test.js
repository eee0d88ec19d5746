import assert from "node:assert/strict";
import { test } from "node:test";
import { parseCatalogue } from "../../scripts/operator/catalogue/readCatalogue.js";
import { buildCatalogue } from "../operator/catalogues.js";

const CANADA = {
  country: "Canada",
  region: "Québec",
  lat: "46.3",
  lng: "-72.5",
  currency: "cad",
};
const MEXICO = { country: "México", lat: "25.7", lng: "-100.3" };

// [cells, expected values]
const VALID_CASES = [
  [{ "lot number": "0042" }, { lotNumber: "0042" }],
  [{ "lot number": '="0042"' }, { lotNumber: "0042" }],
  [{ "lot number": "'0042" }, { lotNumber: "0042" }],
  [{ "lot number": " #gv4300 " }, { lotNumber: "GV4300" }],
  [
    { industry: "Farming", kind: " EQUIPMENT" },
    { industry: "farming", kind: "equipment" },
  ],
  [
    { year: "", manufacturer: "", model: "N/A" },
    { year: null, manufacturer: null, model: null },
  ],
  [{ year: "2019.0" }, { year: 2019 }],
  [{ model: "F–350\u00A0 XL" }, { model: "F-350 XL" }],
  [{ model: "=1+1" }, { model: "=1+1" }],
  [{ model: "944E-42" }, { model: "944E-42" }],
  [{ city: "Montre\u0301al" }, { city: "Montréal" }],
  [
    { description: '72” wide,\r\n"as is"' },
    { description: '72” wide,\n"as is"' },
  ],
  [{ hours: "1,234 hrs" }, { hours: 1234 }],
  [{ hours: "0" }, { hours: 0 }],
  [
    { mileage: "412,300 mi", horsepower: "455HP" },
    { mileage: 412300, horsepower: 455 },
  ],
  [
    { region: "Texas", country: "USA" },
    { region: "TX", country: "US" },
  ],
  [
    { region: "tx", country: "U.S." },
    { region: "TX", country: "US" },
  ],
  [CANADA, { region: "QC", country: "CA", currency: "CAD" }],
  [
    { ...MEXICO, region: "nuevo leon" },
    { region: "Nuevo León", country: "MX" },
  ],
  [
    { lat: "40,6995", lng: "−99,0815" },
    { lat: 40.6995, lng: -99.0815 },
  ],
  [
    { lat: "40.7° N", lng: "99.1° W" },
    { lat: 40.7, lng: -99.1 },
  ],
  ...["$18,000.00", "US$18,000", "18000 USD", " $ 18,000 ", "18.000,00"].map(
    (price) => [{ "starting price": price }, { startingPrice: 18000 }],
  ),
  [
    { ...CANADA, "starting price": "18\u00A0000,00 $ CA" },
    { startingPrice: 18000 },
  ],
  [{ "reserve price": "No reserve" }, { reservePrice: null }],
  [{ "reserve price": "$1,000" }, { reservePrice: 1000 }],
  [
    { photos: "a.jpg | 1/b.jpg;c.jpg, d.jpg e.jpg", videos: "v.mp4" },
    {
      photos: ["a.jpg", "1/b.jpg", "c.jpg", "d.jpg", "e.jpg"],
      videos: ["v.mp4"],
    },
  ],
];

// [cells, expected column, expected message]
const INVALID_CASES = [
  [{ "lot number": "" }, "lot number", /must be filled in/],
  [{ "lot number": "12/3" }, "lot number", /letters, digits or dashes/],
  [{ "lot number": "1,001" }, "lot number", /letters, digits or dashes/],
  [{ industry: "mining" }, "industry", /construction, farming or trucking/],
  [{ year: "19" }, "year", /must be a year/],
  [{ model: "10-May" }, "model", /turned into a date/],
  [{ model: "x".repeat(121) }, "model", /longer than 120/],
  [{ vin: "1.23E+16" }, "vin", /exponent form/],
  [{ manufacturer: "#REF!" }, "manufacturer", /spreadsheet's error/],
  [{ city: "MontrÃ©al" }, "city", /UTF-8/],
  [{ description: "\u001b[2J" }, "description", /^"\\u001b\[2J" has a control/],
  [{ hours: "1.234" }, "hours", /ambiguous/],
  [{ hours: "-5" }, "hours", /whole number/],
  [{ hours: "1,234 mi" }, "hours", /whole number/],
  [
    { mileage: "120,000 km" },
    "mileage",
    /kilometres\. Give it in miles: 74,565/,
  ],
  [{ mileage: "120000KMS" }, "mileage", /kilometres/],
  [{ mileage: "120k" }, "mileage", /whole number/],
  [{ country: "France" }, "country", /US, CA or MX/],
  [{ region: "Ontario" }, "region", /not a state or province of US/],
  [{ lat: "-99.0815", lng: "40.6995" }, "lat and lng", /swapped/],
  [{ lng: "99.0815" }, "lng", /minus sign/],
  [{ lat: "0", lng: "0" }, "lat and lng", /not in US/],
  [{ currency: "MXN" }, "currency", /USD or CAD/],
  [
    { "starting price": "CA$18,000" },
    "starting price",
    /in CAD, but the row's currency is USD/,
  ],
  [{ ...CANADA, "reserve price": "9000 USD" }, "reserve price", /in USD, but/],
  [{ "starting price": "18k" }, "starting price", /US or Canadian dollars/],
  [{ "starting price": "18.000" }, "starting price", /ambiguous/],
  ...["45,50", "1000.50", "0", "-$500", "($500)", "€500", "10,000,001"].map(
    (price) => [
      { "starting price": price },
      "starting price",
      /whole number from 1 to 10,000,000/,
    ],
  ),
  [
    { "reserve price": "TBD" },
    "reserve price",
    /For no reserve, leave it empty/,
  ],
  [{ "reserve price": "#N/A" }, "reserve price", /spreadsheet's error/],
  [{ "reserve price": "999" }, "reserve price", /below the starting price/],
  [{ photos: "https://example.com/a.jpg" }, "photos", /must be keys/],
  [{ photos: "a/../b.jpg" }, "photos", /must be keys/],
];

for (const [cells, expected] of VALID_CASES) {
  test(`parses ${JSON.stringify(cells)}`, () => {
    const [{ values }] = parseCatalogue(buildCatalogue([cells])).entries;
    assert.deepEqual(values, { ...values, ...expected });
  });
}

for (const [cells, column, message] of INVALID_CASES) {
  test(`rejects ${JSON.stringify(cells).slice(0, 100)}`, () => {
    assert.throws(
      () => parseCatalogue(buildCatalogue([cells])),
      ({ problems }) => {
        assert.deepEqual(
          problems.map((problem) => [problem.row, problem.column]),
          [[2, column]],
        );
        assert.match(problems[0].message, message);
        return true;
      },
    );
  });
}
