import { COUNTRIES, regionsOf } from "../../auction/places.js";
import { isNumber, termOf, wordsOf } from "./words.js";

const MAX_PIECES = 4;

/** A word whole, and each stretch of it: "PC200LC" gives pc, pc200, pc200lc, 200, 200lc and lc. */
const stretchesOf = (pieces) => {
  if (pieces.length === 1) return pieces;
  const terms = [termOf(pieces)];
  // "KX080-4" is often typed "kx0804", and its letters keep that from meaning another model.
  if (!isNumber(pieces[0])) terms.push(pieces.join(""));
  for (let from = 0; from < pieces.length; from++) {
    const last = Math.min(from + MAX_PIECES, pieces.length);
    for (let to = from + 1; to <= last; to++)
      terms.push(termOf(pieces.slice(from, to)));
  }
  return terms;
};

/** Each word run together with the next, and with its start: "skidsteer", "cat320d", "cat320". */
const pairsOf = (words, isWanted = () => true) =>
  words
    .slice(1)
    .flatMap((next, at) =>
      isWanted(words[at], next)
        ? [termOf([...words[at], ...next]), termOf([...words[at], next[0]])]
        : [],
    );

const eitherIsNumber = (word, next) => isNumber(word[0]) || isNumber(next[0]);

/**
 * The terms that find a listing: the `words` that say what and where it is, `compounds` of two of
 * those, the `remarks` of its description, and the `codes` that belong to it alone.
 */
export const listingTerms = (listing) => {
  const { country, region } = listing;
  const names = [
    `${listing.manufacturer ?? ""} ${listing.model ?? ""}`,
    listing.year,
    listing.category,
    listing.industry,
    listing.kind,
    listing.city,
    region,
    regionsOf(country).find(({ value }) => value === region)?.label,
    COUNTRIES.find(({ code }) => code === country)?.name,
  ].map(wordsOf);
  const description = wordsOf(listing.description);
  const codes = [listing.lotNumber, listing.vin]
    .map((code) => termOf(wordsOf(code).flat()))
    .filter(Boolean);

  return {
    words: new Set(names.flat().flatMap(stretchesOf)),
    compounds: new Set(names.flatMap((words) => pairsOf(words))),
    // Here a number counts only beside its neighbour: "320 hours" is no model 320.
    remarks: new Set([
      ...description.flatMap(stretchesOf).filter((term) => !isNumber(term)),
      ...pairsOf(description, eitherIsNumber),
    ]),
    codes,
  };
};
