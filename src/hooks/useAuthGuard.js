import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { createStore } from "zustand/vanilla";
import { useSession } from "../contexts/SessionContext.js";

const PURPOSES_REQUIRING_CARD = ["bid", "verify"];

/** Holds the action that was interrupted by the sign-in screen. */
const pendingActionStore = createStore(() => ({ action: null }));

const isAuthorized = ({ status, profile }, purpose) =>
  status === "registered" &&
  (profile.bidderVerified || !PURPOSES_REQUIRING_CARD.includes(purpose));

/**
 * Returns `requireAuth(purpose, action)`, which calls `action(session)` immediately or after
 * sign-in. `purpose` is `bid`, `verify`, `watch`, `message` or undefined.
 */
export const useRequireAuth = () => {
  const session = useSession();
  const navigation = useNavigation();
  return (purpose, action) => {
    if (isAuthorized(session, purpose)) {
      action?.(session);
    } else {
      pendingActionStore.setState({ action });
      navigation.navigate("SignIn", { purpose });
    }
  };
};

/** Closes the current screen and runs the pending action once the user is authorized for `purpose`. */
export const useResumeWhenAuthorized = (purpose) => {
  const session = useSession();
  const navigation = useNavigation();
  const canResume = isAuthorized(session, purpose);

  useEffect(() => {
    if (!canResume || !navigation.isFocused()) return;
    const { action } = pendingActionStore.getState();
    pendingActionStore.setState({ action: null });
    navigation.goBack();
    action?.(session);
  }, [canResume, navigation, session]);
  return canResume;
};
