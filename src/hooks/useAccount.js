import { useSession } from "../contexts/SessionContext.js";
import { deleteAccount, updateProfile } from "../services/accounts/accounts.js";
import { signOut } from "../services/accounts/session.js";
import { useServiceMutation } from "./useServiceMutation.js";
import { showError, showToast } from "./useToast.js";

export const useSignOut = () =>
  useServiceMutation(signOut, { onError: showError });

export const useDeleteAccount = () =>
  useServiceMutation(deleteAccount, {
    onSuccess: () => showToast("Your account has been deleted"),
  });

/** Returns `[isEnabled, setEnabled]` for the push preference of `alertType`. */
export const useAlertPreference = (alertType) => {
  const { profile } = useSession();
  const fieldPath = `alertPrefs.${alertType}`;
  const { mutate, isPending, variables } = useServiceMutation(updateProfile, {
    onError: showError,
  });
  const isEnabled = isPending
    ? variables[fieldPath]
    : profile.alertPrefs[alertType];
  return [isEnabled, (value) => mutate({ [fieldPath]: value })];
};
