import { useState } from "react";
import { useDeleteAccount } from "../../hooks/useAccount.js";
import { Button } from "../common/Button.js";
import { Dialog } from "../common/Dialog.js";
import { LinkRow } from "../common/LinkRow.js";
import { Notice } from "../common/Notice.js";

export const DeleteAccountRow = () => {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useDeleteAccount();
  return (
    <>
      <LinkRow
        icon="trash-outline"
        tone="red"
        title="Delete my account"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          icon="trash-outline"
          tone="red"
          title="Delete your account?"
          text="Your standing bids stay binding. You're signed out at once, and your personal data is anonymised within 30 days. This can't be undone."
          cancelTitle="Keep my account"
          onCancel={() => setIsDialogOpen(false)}
        >
          {deletion.error && <Notice text={deletion.error.message} />}
          <Button
            variant="danger"
            title="Delete for good"
            isLoading={deletion.isPending}
            onPress={deletion.mutate}
          />
        </Dialog>
      )}
    </>
  );
};
