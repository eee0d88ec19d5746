import { useSession } from "../contexts/SessionContext.js";
import {
  addWatch,
  getWatchesSubscription,
  removeWatch,
} from "../services/watches/watches.js";
import { useRequireAuth } from "./useAuthGuard.js";
import { useRequestNotificationPermission } from "./usePush.js";
import { useServiceMutation } from "./useServiceMutation.js";
import { useSubscription } from "./useSubscription.js";
import { showError, showToast } from "./useToast.js";

export const useWatches = (queryOptions) => {
  const { userId } = useSession();
  return useSubscription(
    userId && getWatchesSubscription(userId),
    queryOptions,
  );
};

/** Returns `{ isWatched, toggleWatch }` for `lotId`. Removing a watch shows a toast with an undo action. */
export const useWatch = (lotId) => {
  const requireAuth = useRequireAuth();
  const requestNotificationPermission = useRequestNotificationPermission();
  const { data: watch } = useWatches({
    select: (watches) => watches.find((entry) => entry.lotId === lotId),
  });

  const addMutation = useServiceMutation(addWatch, {
    onError: showError,
    onSuccess: () => {
      requestNotificationPermission();
    },
  });
  const removeMutation = useServiceMutation(removeWatch, {
    onError: showError,
    onSuccess: (result, removedWatch) =>
      showToast("Removed from your Watch List", {
        label: "Undo",
        onPress: () => addMutation.mutate(removedWatch),
      }),
  });

  // FlashList recycles components, so a pending mutation may belong to another lot.
  const isPendingForLot = ({ isPending, variables }) =>
    isPending && variables.lotId === lotId;
  const isAdding = isPendingForLot(addMutation);
  const isRemoving = isPendingForLot(removeMutation);

  const toggleWatch = () => {
    if (isAdding || isRemoving) return;
    if (watch) removeMutation.mutate(watch);
    else
      requireAuth("watch", ({ userId }) =>
        addMutation.mutate({ userId, lotId }),
      );
  };
  return {
    isWatched: isAdding || (Boolean(watch) && !isRemoving),
    toggleWatch,
  };
};
