import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { indexOf } from "../support/searchIndex.js";

const lot = (id, manufacturer, model, category, fields) => ({
  id,
  manufacturer,
  model,
  category,
  ...fields,
});

const LOTS = [
  lot("f350", "Ford", "F-350", "Pickups", { year: 2019, lotNumber: "4412" }),
  lot("f350crew", "Ford", "F350 4x4 Crew Cab", "Pickups", {
    specs: { vin: "1FT8W3BT0KEC00001" },
  }),
  lot("e350", "Ford", "E-350", "Vans"),
  lot("silverado", "Chevrolet", "Silverado 3500", "Pickups", {
    city: "Amarillo",
    region: "TX",
    country: "US",
  }),
  lot("ram", "Dodge", "Ram Pickup", "Pickups"),
  lot("8320r", "John Deere", "8320R", "Tractors", { year: 2019 }),
  lot("320", "Caterpillar", "320", "Excavators", { city: "Montréal" }),
  lot("320d", "CAT", "320D", "Excavators", { city: "Ciudad Juarez" }),
  lot("330", "Caterpillar", "330", "Excavators", {
    description: "Only 320 hours. Hydraulic thumb, new batteries.",
  }),
  lot("kx080", "Kubota", "KX080-4", "Mini Excavators"),
  lot("3200", "International", "3200", "Buses", { lotNumber: "GV4300" }),
  lot("t590", "Bobcat", "T590", "Skid Steers"),
  lot("forklift", "Toyota", "8FGU25", "Forklifts"),
  lot("cascadia", "Freightliner", "Cascadia", "Heavy Trucks"),
  lot("misspelled", "Frieghtliner", "Columbia", "Heavy Trucks"),
  lot("panels", null, "20' Cattle Panels With Ramp", "Livestock Equipment"),
  lot("tank", "", "1,000 Gal. Tank And Bolt Bin", "Other Farm"),
  lot("tires", "Titan", "30.5-32", "Tires"),
];

const { search } = indexOf(LOTS);
const idsFor = (text) =>
  search({ text })
    .lots.map(({ id }) => id)
    .sort();

const CATS = ["320", "320d", "330"];

/** Each rule, as the lots that each group of texts finds. */
const RULES = {
  "a model is found however it is punctuated": [
    [
      ["f350", "F 350", "F-350", "ford f–350"],
      ["f350", "f350crew"],
    ],
    [["8320", "8320r", "8320 R"], ["8320r"]],
    [["kx080", "KX080-4", "kx0804", "kx 080"], ["kx080"]],
    [["cat320d", "cat 320 d"], ["320d"]],
  ],
  "a model number is never matched loosely": [
    [
      ["320", "cat 320", "cat320"],
      ["320", "320d"],
    ],
    [["321", "832", "305", "f250", "f35", "t595", "8320t"], []],
  ],
  "nicknames find the manufacturer, and not words that start alike": [
    [["cat", "CAT", "cats", "caterpillar"], CATS],
    [["jd", "JD 8320", "deere", "johndeere"], ["8320r"]],
    [["chevy"], ["silverado"]],
    [["ram"], ["ram"]],
    [["cattle", "catt", "ramp"], ["panels"]],
  ],
  "a misspelled word finds the word that was meant": [
    [
      ["excavater", "excavaters", "exacvator"],
      [...CATS, "kx080"],
    ],
    [["frod"], ["e350", "f350", "f350crew"]],
    [["catterpillar"], CATS],
    [
      ["freightliner", "frieghtliner"],
      ["cascadia", "misspelled"],
    ],
    [["boat", "zeppelin"], []],
  ],
  "a word is found while it is being typed": [
    [["ku", "kub", "kubot", "kubota k", "kub exc"], ["kx080"]],
    [["skid s", "skidst", "skid ste"], ["t590"]],
  ],
  "words may be joined, split, singular or plural": [
    [["skidsteer", "skid steer", "skid-steers", "bob cat"], ["t590"]],
    [["fork lift", "forklift", "fork lifts"], ["forklift"]],
    [["bus", "buses"], ["3200"]],
    [["tanks", "1000 gallon", "1,000 gal"], ["tank"]],
    [["20'", "20 ft panel", "20 foot"], ["panels"]],
  ],
  "years and places are found, with or without accents": [
    [["2019"], ["8320r", "f350"]],
    [["montreal", "MONTRÉAL", "Montre\u0301al"], ["320"]],
    [["juárez"], ["320d"]],
    [["amarillo", "tx", "used pickups in texas"], ["silverado"]],
  ],
  "lot numbers and VINs are found": [
    [["4412", "#4412", "lot 4412", " 4412 "], ["f350"]],
    [["gv4300", "GV 4300", "gv43"], ["3200"]],
    [["1ft8w3bt0kec00001", "1FT8W3"], ["f350crew"]],
  ],
  "a description is searched, but its numbers only with their neighbours": [
    [["thumb", "battery", "320 hours"], ["330"]],
  ],
  "a qualifier counts only where the catalogue uses it": [
    [["mini excavator"], ["kx080"]],
    [["f350 super duty"], ["f350", "f350crew"]],
  ],
  "text is only ever text": [
    [[".*", "*", "\\", "(", "constructor", "__proto__", "日本"], []],
    [["(kubota)", '"kubota"', "kubota*", "-kubota"], ["kx080"]],
  ],
};

for (const [rule, cases] of Object.entries(RULES)) {
  test(rule, () => {
    for (const [texts, ids] of cases)
      for (const text of texts)
        assert.deepEqual({ [text]: idsFor(text) }, { [text]: ids });
  });
}

test("blank text finds every lot", () => {
  for (const text of ["", "  ", "#", null])
    assert.equal(search({ text }).total, LOTS.length);
});

test("whatever a model is called, that name finds it", () => {
  const word = fc.stringMatching(
    /^[A-Za-zé0-9]{1,6}([-./'&][A-Z0-9]{1,4}){0,3}$/,
  );
  const name = fc.array(word, { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(name, (words) => {
      const model = words.join(" ");
      assert.equal(indexOf([{ model }]).search({ text: model }).total, 1);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("a word that only a withdrawn lot had is read as a misspelling again", () => {
  const index = indexOf([lot("typo", "Kubotta"), lot("a", "Kubota"), {}, {}]);
  assert.equal(index.search({ text: "kubotta" }).lots[0].id, "typo");
  index.put({ id: "typo", state: "withdrawn" });
  assert.equal(index.search({ text: "kubotta" }).lots[0].id, "a");
});
