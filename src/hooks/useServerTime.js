import { useStore } from "zustand";
import { lotPhaseAt } from "../../functions/auction/windows.js";
import { useServices } from "../contexts/ServicesContext.js";

export const useClock = () => useServices().clock;

/** Returns `selector(serverTime)`. The component re-renders only when the selected value changes. */
export const useServerTime = (selector) =>
  useStore(useClock().tickStore, selector);

export const useLotPhase = (lot) =>
  useServerTime((now) => lotPhaseAt(lot, now));
