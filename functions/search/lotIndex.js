import { isEqual } from "es-toolkit";
import { isFinal } from "../auction/windows.js";
import { readCursor, writeCursor } from "./cursor.js";
import { kilometresFrom } from "./distance.js";
import { createListFilters, endAtFacet, rangeTests } from "./filters.js";
import { listingOf } from "./listing.js";
import { firstInOrder, orderOf } from "./orders.js";
import { createTextIndex } from "./text/textIndex.js";

/** The open lots, in memory. Each listing takes a new slot, and leaves a null when it goes. */
export const createLotIndex = () => {
  let byId, slots, textIndex, listFilters;

  const add = (lot, listing) => {
    const slot = slots.length;
    const entry = { lot, listing, slot, choices: listFilters.add(listing) };
    textIndex.add(slot, listing);
    slots.push(entry);
    byId.set(lot.id, entry);
  };

  const rebuild = (entries) => {
    byId = new Map();
    slots = [];
    textIndex = createTextIndex();
    listFilters = createListFilters();
    for (const { lot, listing } of entries) add(lot, listing);
  };

  const remove = ({ lot, slot }) => {
    byId.delete(lot.id);
    slots[slot] = null;
    if (slots.length > 3 * byId.size) rebuild([...byId.values()]);
  };

  /** Takes in a lot as it now stands. A new price or open state costs no indexing. */
  const put = (lot) => {
    const entry = byId.get(lot.id);
    const listing = isFinal(lot) ? null : listingOf(lot);
    if (entry && isEqual(entry.listing, listing)) {
      entry.lot = lot;
      return;
    }
    if (entry) remove(entry);
    if (listing) add(lot, listing);
  };

  /** Answers a query that `searchSchema` has read. */
  const search = (query, now) => {
    const { text, filters, near, cursor, pageSize } = query;
    const distanceOf = near && kilometresFrom(near);
    const order = orderOf(query, distanceOf);
    const after = cursor === undefined ? null : readCursor(order, cursor);

    const isOpen = (slot) => slots[slot]?.listing.endAt > now;
    const hasText = textIndex.match(text, isOpen);
    const tests = rangeTests(filters, distanceOf);
    const { matches, facets } = listFilters.apply(
      slots.filter(
        (entry, slot) =>
          hasText(slot) && isOpen(slot) && tests.every((test) => test(entry)),
      ),
      filters,
    );

    const first = firstInOrder(matches, order, { after, count: pageSize + 1 });
    const page = first.slice(0, pageSize);
    return {
      lots: page.map(({ id }) => byId.get(id).lot),
      total: matches.length,
      facets: { ...facets, endAt: endAtFacet(matches) },
      cursor: first.length > pageSize ? writeCursor(order, page.at(-1)) : null,
    };
  };

  rebuild([]);
  return { put, search };
};
