import { isEqual } from "es-toolkit";
import { LIST_FILTERS } from "../auction/searchOptions.js";
import { isFinal } from "../auction/windows.js";
import { kilometresFrom } from "./distance.js";
import { createFacetCounter } from "./facets.js";
import { createListFilter } from "./listFilter.js";
import { listingOf } from "./listing.js";
import { orderOf, rankLotNumbers } from "./orders.js";
import { createPage } from "./page.js";
import { rangeTests } from "./ranges.js";
import { createTextIndex } from "./text/textIndex.js";

/**
 * Returns a compact copy of `lot`. The Firestore SDK adds fields one at a time, so V8 stores the
 * object as a hash table. `JSON.parse` gives lots a shared layout and interns their short strings.
 */
const compactLot = (lot) => JSON.parse(JSON.stringify(lot));

/**
 * The open lots, in memory. Each new or edited listing takes the next slot, and empties it when
 * it goes. Once a third of the slots are empty, as after a close, the index is built afresh.
 */
export const createLotIndex = () => {
  let byId, slots, textIndex, listFilters, isRanked;

  const add = (lot, listing) => {
    const entry = { lot, listing, slot: slots.length, rank: 0 };
    for (const part of [textIndex, ...listFilters])
      part.add(entry.slot, listing);
    slots.push(entry);
    byId.set(lot.id, entry);
    isRanked = false;
  };

  const build = (entries) => {
    byId = new Map();
    slots = [];
    textIndex = createTextIndex();
    listFilters = LIST_FILTERS.map(createListFilter);
    for (const { lot, listing } of entries) add(lot, listing);
  };

  /** Inserts, updates or removes `storedLot`. A new price or open state needs no reindexing. */
  const put = (storedLot) => {
    const lot = compactLot(storedLot);
    const entry = byId.get(lot.id);
    const listing = isFinal(lot) ? null : listingOf(lot);
    if (entry && isEqual(entry.listing, listing)) {
      entry.lot = lot;
      return;
    }
    if (entry) {
      byId.delete(lot.id);
      slots[entry.slot] = null;
    }
    if (listing) add(lot, listing);
  };

  const tidy = () => {
    if (slots.length > 1.5 * byId.size) build([...byId.values()]);
    if (!isRanked) rankLotNumbers([...byId.values()]);
    isRanked = true;
  };

  /** Answers a query that `searchSchema` has read. */
  const search = (query, now) => {
    tidy();
    const { text, filters, near } = query;
    const distanceOf = near && kilometresFrom(near);
    const page = createPage(orderOf(query, distanceOf), query);
    const counter = createFacetCounter(listFilters, filters);
    const tests = rangeTests(filters, distanceOf);
    const isInRange = (entry) => tests.every((test) => test(entry));
    const isOpen = (slot) => slots[slot]?.listing.endAt > now;
    const hasText = textIndex.mark(text, isOpen);

    for (let slot = 0; slot < slots.length; slot++) {
      if (!hasText[slot] || !isOpen(slot)) continue;
      const entry = slots[slot];
      if (isInRange(entry) && counter.admit(entry)) page.offer(entry);
    }
    return { ...page.finish(), facets: counter.facets() };
  };

  build([]);
  return { put, search };
};
