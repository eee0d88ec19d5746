import { doc } from "firebase/firestore";
import { getViewerKey } from "../cache/queryKeys.js";
import { fetchDocument, fetchDocuments } from "../firebase/documents.js";
import { buildBidHistoryQuery } from "../firebase/queries.js";

// Query options for the Lot Detail data that is not in the lot document.

export const getMediaOptions = ({ mediaStore }, lotId) => ({
  queryKey: ["media", lotId],
  queryFn: () => mediaStore.list(lotId),
});

export const getDealerOptions = ({ db }, dealerId) => ({
  queryKey: ["dealer", dealerId],
  queryFn: () => fetchDocument(doc(db, "dealers", dealerId)),
});

export const getBidHistoryOptions = ({ db }, lotId, count) => ({
  queryKey: ["bidHistory", lotId, count],
  queryFn: () => fetchDocuments(buildBidHistoryQuery(db, { lotId, count })),
  staleTime: 0,
});

export const getSimilarSalesOptions = ({ callFunction }, lotId) => ({
  queryKey: ["similarSales", lotId],
  queryFn: () => callFunction("similarSales", { lotId }),
});

export const getSaleOptions = ({ db }, viewer, lotId) => ({
  queryKey: getViewerKey(viewer, "sale", lotId),
  queryFn: () => fetchDocument(doc(db, "sales", lotId)),
});
