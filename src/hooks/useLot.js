import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { isFinal } from "../../functions/auction/windows.js";
import { useServices } from "../contexts/ServicesContext.js";
import {
  cacheLot,
  findLot,
  getLotSubscription,
  getNewerLot,
  prefetchLots,
  recordOpenedLot,
} from "../services/lots/lots.js";
import { useServiceMutation } from "./useServiceMutation.js";
import { useSubscription } from "./useSubscription.js";

/** A card that is mounted for less than this during a scroll never opens a listener. */
const CARD_SUBSCRIBE_DELAY_MS = 200;

/** Subscribes to a lot. `data` is null if the lot does not exist. */
export const useLot = (lotId) => useSubscription(getLotSubscription(lotId));

/** Returns the cached lot without opening a listener. */
export const useCachedLot = (lotId) =>
  useSubscription(getLotSubscription(lotId), { isLive: false }).data;

/** Subscribes to a lot and persists it for offline use. */
export const useOpenedLot = (lotId) => {
  const services = useServices();
  useEffect(() => recordOpenedLot(services, lotId), [services, lotId]);
  return useLot(lotId);
};

/** Returns the newest copy of a card's lot. Subscribes only while the screen is focused and the lot is not final. */
export const useCardLot = (lotId, initialLot) => {
  const lot = getNewerLot(useCachedLot(lotId), initialLot);
  const isFocused = useIsFocused();
  const canChange = !lot || !isFinal(lot);
  useSubscription(getLotSubscription(lotId), {
    isLive: isFocused && canChange,
    delayMs: lot ? CARD_SUBSCRIBE_DELAY_MS : 0,
  });
  return lot;
};

/** Prefetches the lot of each `{ lotId }` in `items`. */
export const usePrefetchLots = (items) => {
  const services = useServices();
  useEffect(() => {
    const lotIds = (items ?? []).map(({ lotId }) => lotId);
    prefetchLots(services, lotIds);
  }, [services, items]);
};

/** Returns `openLot(lot)`. It caches `lot` first, so Lot Detail renders with no round trip. */
export const useOpenLot = () => {
  const services = useServices();
  const navigation = useNavigation();
  return (lot) => {
    cacheLot(services, lot);
    navigation.navigate("Lot", { lotId: lot.id });
  };
};

/** Returns a mutation that looks up a lot number. It resolves to the lot, or to null. */
export const useFindLot = () => useServiceMutation(findLot);
