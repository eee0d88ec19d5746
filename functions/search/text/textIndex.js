import { readLotNumber } from "../../auction/lots.js";
import { createDictionary } from "./dictionary.js";
import { listingTerms } from "./listingTerms.js";
import { couldBeName, isFiller, isQualifier } from "./vocabulary.js";
import { termOf, wordsOf } from "./words.js";

/** A shorter word is read as a start only while it is still being typed. */
const MIN_ABBREVIATION = 3;

/** The words less those that `isSpare`, unless that leaves none. */
const without = (words, isSpare) => {
  const rest = words.filter((word) => !isSpare(termOf(word)));
  return rest.length > 0 ? rest : words;
};

const hasMatchingSlot = (slots, predicate) => {
  for (const slot of slots) if (predicate(slot)) return true;
  return false;
};

/** Finds slots by what people type. */
export const createTextIndex = () => {
  const dictionary = createDictionary();
  const { meaning, completing, misspelling, findClosestMatch } = dictionary;
  let slotCount = 0;

  const add = (slot, listing) => {
    dictionary.add(slot, listingTerms(listing));
    slotCount = slot + 1;
  };

  /** By slot, 1 where the listing has every word, alone or run together with its neighbour. */
  const markAll = (words, isOpen) => {
    const hasOpenSlot = (lists) =>
      lists.some((slots) => hasMatchingSlot(slots, isOpen));
    const lookUp = (term, isLast) => [
      ...meaning(term),
      ...(isLast || term.length >= MIN_ABBREVIATION ? completing(term) : []),
    ];

    // A name run into its model, as in "cat320d", is two terms.
    const terms = words.flatMap((pieces) => {
      const [first, ...rest] = pieces;
      const isRunTogether =
        rest.length > 0 && couldBeName(first) && hasOpenSlot(meaning(first));
      return isRunTogether ? [first, termOf(rest)] : termOf(pieces);
    });

    // `passed[n]` marks the slots that have the first n terms.
    const passed = [new Uint8Array(slotCount).fill(1)];
    const advance = (from, to, lists) => {
      const before = passed[from];
      const after = (passed[to] ??= new Uint8Array(slotCount));
      for (const slots of new Set(lists))
        slots.forEach((slot) => (after[slot] |= before[slot]));
    };

    terms.forEach((term, at) => {
      const isLast = at === terms.length - 1;
      const lists = [...lookUp(term, isLast), ...misspelling(term)];
      advance(
        at,
        at + 1,
        hasOpenSlot(lists) ? lists : findClosestMatch(term, isOpen),
      );
      if (at > 0)
        advance(at - 1, at + 1, lookUp(termOf([terms[at - 1], term])));
    });
    return passed.at(-1);
  };

  /** By slot, 1 where the listing matches the text. Only slots that are open sway its reading. */
  const mark = (text, isOpen) => {
    const typed = readLotNumber(text);
    const words = without(wordsOf(typed), isFiller);
    if (typed && words.length === 0) return new Uint8Array(slotCount);

    const marks = markAll(words, isOpen);
    const plainer = without(words, isQualifier);
    const isTooNarrow =
      plainer.length < words.length &&
      !marks.some((marked, slot) => marked && isOpen(slot));
    return isTooNarrow ? markAll(plainer, isOpen) : marks;
  };

  return { add, mark };
};
