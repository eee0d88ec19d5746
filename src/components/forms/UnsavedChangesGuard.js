import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useStore } from "@tanstack/react-form";
import { useState } from "react";
import { Button } from "../common/Button.js";
import { Dialog } from "../common/Dialog.js";

/** Asks for confirmation before navigation discards a modified `form`. A reset after sign-out is not blocked. */
export const UnsavedChangesGuard = ({ form }) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isModified = useStore(
    form.api.store,
    ({ isDefaultValue }) => !isDefaultValue,
  );
  usePreventRemove(
    isModified && !form.isPending && !form.isSuccess,
    ({ data: { action } }) =>
      action.type === "RESET"
        ? navigation.dispatch(action)
        : setBlockedAction(action),
  );
  if (!blockedAction) return null;
  return (
    <Dialog
      icon="create-outline"
      tone="amber"
      title="Discard what you typed?"
      cancelTitle="Keep editing"
      onCancel={() => setBlockedAction(null)}
    >
      <Button
        variant="danger"
        title="Discard"
        onPress={() => navigation.dispatch(blockedAction)}
      />
    </Dialog>
  );
};
