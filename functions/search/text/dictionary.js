import { maxBy, range } from "es-toolkit";
import SearchableMap from "minisearch/SearchableMap";
import { SparseTypedFastBitSet } from "typedfastbitset";
import { isWholeWord, meaningsOf, pluralsOf } from "./vocabulary.js";
import { endsInDigit, hasDigit, isNumber } from "./words.js";

// The fewest characters at which a term is read in each way.
const MIN_COMPOUND_START = 5;
const MIN_CODE_START = 3;
const MIN_ONE_EDIT = 4;
const MIN_LOOK_ALIKE = 5;
const MIN_TWO_EDITS = 7;
const MIN_UNMISTAKABLE = 9;

/** A frequent term costs one bit for each slot, where an array costs eight bytes for each match. */
const createSlotSet = () => new SparseTypedFastBitSet();

const swapsOf = (term) =>
  range(1, term.length).map(
    (at) =>
      term.slice(0, at - 1) + term[at] + term[at - 1] + term.slice(at + 1),
  );

/**
 * An inverted index from terms to slots. Each lookup returns an array of slot iterables. Results
 * are never ranked, so this uses MiniSearch's radix tree without its scoring.
 */
export const createDictionary = () => {
  const words = new SearchableMap();
  const compounds = new SearchableMap();
  const remarks = new SearchableMap();
  // Every lot has its own codes, and a radix tree would allocate a node for each.
  const codes = new Map();
  const termTrees = Object.entries({ words, compounds, remarks });

  const add = (slot, terms) => {
    for (const [kind, termTree] of termTrees) {
      for (const term of terms[kind])
        termTree.fetch(term, createSlotSet).add(slot);
    }
    for (const code of terms.codes)
      codes.set(code, (codes.get(code) ?? []).concat(slot));
  };

  /** The term itself, its singular or plural, or what it is a nickname for. */
  const meaning = (term) =>
    [...meaningsOf(term)]
      .flatMap((form) =>
        [words, compounds, remarks].map((tree) => tree.get(form)),
      )
      .concat([codes.get(term)])
      .filter(Boolean);

  const startingWith = (term, ...trees) =>
    trees.flatMap((tree) => [...tree.atPrefix(term).values()]);

  const findCodesByPrefix = (prefix) =>
    [...codes.keys()]
      .filter((code) => code.startsWith(prefix))
      .map((code) => codes.get(code));

  /** Longer terms that start with this one. A number is never made longer. */
  const completing = (term) => {
    if (endsInDigit(term) || isWholeWord(term)) return [];
    return term.length < MIN_COMPOUND_START
      ? startingWith(term, words, remarks)
      : startingWith(term, words, remarks, compounds);
  };

  /** Short words lie a letter apart, as boat and bolt do, so only a swap reaches one. */
  const findNearSpellings = (term, editDistance, tree) =>
    [
      ...[...tree.fuzzyGet(term, editDistance).keys()].filter(
        (other) => other.length >= MIN_LOOK_ALIKE,
      ),
      ...swapsOf(term).filter((swapped) => tree.has(swapped)),
    ].filter((other) => other[0] === term[0] && !hasDigit(other));

  /** The catalogue's other spellings of a word too long to be mistaken: "Frieghtliner". */
  const misspelling = (term) =>
    hasDigit(term) || term.length < MIN_UNMISTAKABLE
      ? []
      : findNearSpellings(term, 1, words).flatMap(meaning);

  /** For a `term` that no open lot has, matches a code prefix or the most frequent similar word. */
  const findClosestMatch = (term, isOpen) => {
    if (hasDigit(term)) {
      const isCode = !isNumber(term) && term.length >= MIN_CODE_START;
      return isCode ? findCodesByPrefix(term) : [];
    }
    const countOpenSlots = (other) =>
      (words.get(other) ?? compounds.get(other)).array().filter(isOpen).length;
    const maxEditDistance = [MIN_ONE_EDIT, MIN_TWO_EDITS].filter(
      (length) => term.length >= length,
    ).length;
    for (
      let editDistance = 1;
      editDistance <= maxEditDistance;
      editDistance++
    ) {
      const guesses = [term, ...pluralsOf(term)]
        .flatMap((form) => [
          ...findNearSpellings(form, editDistance, words),
          ...findNearSpellings(form, editDistance, compounds),
        ])
        .filter(countOpenSlots);
      if (guesses.length > 0) return meaning(maxBy(guesses, countOpenSlots));
    }
    return [];
  };

  return { add, meaning, completing, misspelling, findClosestMatch };
};
