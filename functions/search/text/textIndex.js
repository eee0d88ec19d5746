import SearchableMap from "minisearch/SearchableMap";
import { readLotNumber } from "../../auction/lots.js";
import { listingTerms } from "./listingTerms.js";
import { isFiller, isWholeWord, meaningsOf } from "./vocabulary.js";
import { endsInDigit, hasDigit, termOf, wordsOf } from "./words.js";

// The fewest letters that are read as the start of a longer term, or as a misspelling.
const MIN_ABBREVIATION = 3;
const MIN_COMPOUND_START = 5;
const MIN_ONE_SLIP = 4;
const MIN_TWO_SLIPS = 7;

const typedTerms = (text) => {
  const terms = wordsOf(readLotNumber(text)).map(termOf);
  const meant = terms.filter((term) => !isFiller(term));
  return meant.length > 0 ? meant : terms;
};

/**
 * Finds slots by what people type. Results are never ranked, so this keeps plain lists of slots
 * in MiniSearch's tree of terms, and leaves out its scoring.
 */
export const createTextIndex = () => {
  const words = new SearchableMap();
  const compounds = new SearchableMap();
  let slotCount = 0;

  const add = (slot, listing) => {
    const terms = listingTerms(listing);
    for (const term of terms.words) words.fetch(term, Array).push(slot);
    for (const term of terms.compounds) compounds.fetch(term, Array).push(slot);
    slotCount = slot + 1;
  };

  // Each look-up gives lists of slots.

  const meaning = (term) =>
    [...meaningsOf(term)]
      .flatMap((form) => [words.get(form), compounds.get(form)])
      .filter(Boolean);

  const startingWith = (term, trees) =>
    trees.flatMap((tree) => [...tree.atPrefix(term).values()]);

  const completing = (term, isLast) => {
    if (endsInDigit(term) || isWholeWord(term)) return [];
    if (!isLast && term.length < MIN_ABBREVIATION) return [];
    return startingWith(
      term,
      term.length < MIN_COMPOUND_START ? [words] : [words, compounds],
    );
  };

  const resembling = (term, hasOpenLot) => {
    if (hasDigit(term) || term.length < MIN_ONE_SLIP) return [];
    const allowed = term.length < MIN_TWO_SLIPS ? 1 : 2;
    const near = [words, compounds]
      .flatMap((tree) => [...tree.fuzzyGet(term, allowed)])
      .filter(([other]) => other[0] === term[0] && !hasDigit(other))
      .map(([, [slots, slips]]) => ({ slots, slips }))
      .filter(({ slots }) => hasOpenLot(slots));
    return near.map(({ slots }) => slots);
  };

  /** Gives a test of whether a slot has all of the text. Only slots that `isOpen` sway the reading. */
  const match = (text, isOpen) => {
    const terms = typedTerms(text);
    if (terms.length === 0) return () => true;
    const hasOpenLot = (slots) => slots.some(isOpen);

    // `passed[n]` marks the slots that have the first n terms.
    const passed = [new Uint8Array(slotCount).fill(1)];
    const advance = (from, to, lists) => {
      passed[to] ??= new Uint8Array(slotCount);
      const [before, after] = [passed[from], passed[to]];
      for (const slots of lists)
        for (const slot of slots) after[slot] |= before[slot];
    };

    terms.forEach((term, at) => {
      const isLast = at === terms.length - 1;
      const lists = [...meaning(term), ...completing(term, isLast)];
      const isKnown = lists.some(hasOpenLot);
      advance(at, at + 1, isKnown ? lists : resembling(term, hasOpenLot));
      if (at > 0)
        advance(at - 1, at + 1, meaning(termOf([terms[at - 1], term])));
    });

    const found = passed.at(-1);
    return (slot) => found[slot] === 1;
  };

  return { add, match };
};
