import { useQuery, useQueryClient } from "@tanstack/react-query";
import { getDistanceUnit } from "../services/device/locale.js";
import { getDevicePosition } from "../services/device/position.js";
import { formatDistance, getDistanceKm } from "../utils/distance.js";

const POSITION_KEY = ["position"];

/** Returns the device's `{ lat, lng }`, or null without permission. It is never persisted. */
export const usePosition = () => {
  const { data = null } = useQuery({
    queryKey: POSITION_KEY,
    queryFn: () => getDevicePosition({ canPrompt: false }),
    networkMode: "always",
    refetchOnMount: false,
    meta: { memoryOnly: true },
  });
  return data;
};

/** Returns a function that prompts for permission if needed and resolves to the position, or to null. */
export const useRequestPosition = () => {
  const queryClient = useQueryClient();
  const position = usePosition();
  return async () =>
    position ??
    queryClient.setQueryData(
      POSITION_KEY,
      await getDevicePosition({ canPrompt: true }),
    );
};

/** Returns the straight-line distance to `lot`, such as "212 mi away", or null without a position. */
export const useDistanceLabel = (lot) => {
  const position = usePosition();
  if (!position || lot.lat == null) return null;
  return `${formatDistance(getDistanceKm(position, lot), getDistanceUnit())} away`;
};
