import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext.js";
import { useSession } from "../contexts/SessionContext.js";
import {
  getBidHistoryOptions,
  getDealerOptions,
  getMediaOptions,
  getSaleOptions,
  getSimilarSalesOptions,
} from "../services/lots/lotDetails.js";
import { useOnChange } from "./useOnChange.js";

export const useMediaUrl = (mediaKey) => {
  const { mediaStore } = useServices();
  return mediaKey ? mediaStore.getUrl(mediaKey) : null;
};

/** Returns a lot's photos and videos. Until they load, returns only the photo in `lot.photoKey`. */
export const useMedia = (lot) => {
  const { data } = useQuery(getMediaOptions(useServices(), lot.id));
  return data ?? (lot.photoKey ? [{ type: "photo", key: lot.photoKey }] : []);
};

/** Returns the first photo's key. Back-office lots have no `photoKey` field, so their media is fetched. */
export const useFirstPhotoKey = (lot) => {
  const { data } = useQuery({
    ...getMediaOptions(useServices(), lot.id),
    enabled: lot.photoKey === undefined,
  });
  return lot.photoKey ?? data?.find(({ type }) => type === "photo")?.key;
};

export const useDealer = (dealerId) =>
  useQuery(getDealerOptions(useServices(), dealerId)).data;

/** Returns the latest `count` bid events, refetched whenever the lot changes. */
export const useBidHistory = (lot, count) => {
  const query = useQuery({
    ...getBidHistoryOptions(useServices(), lot.id, count),
    placeholderData: keepPreviousData,
  });
  useOnChange(lot.updatedAt, () => query.refetch());
  return query;
};

export const useSimilarSales = (lotId) =>
  useQuery(getSimilarSalesOptions(useServices(), lotId));

export const useSale = (lotId) =>
  useQuery(getSaleOptions(useServices(), useSession(), lotId));
