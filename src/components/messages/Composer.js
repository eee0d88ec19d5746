import {
  MAX_MESSAGE_LENGTH,
  messageBodySchema,
} from "../../../functions/auction/forms.js";
import { useComposer } from "../../hooks/useComposer.js";
import { useIsOnline } from "../../hooks/useConnection.js";
import { Button } from "../common/Button.js";
import { Notice } from "../common/Notice.js";
import { TextField } from "../forms/Field.js";

export const Composer = ({ lotId, bidderId }) => {
  const isOnline = useIsOnline();
  const { body, updateBody, sendMessage, isPending, isResolving, error } =
    useComposer({ lotId, bidderId });
  const validation = messageBodySchema.safeParse(body);
  const lengthError =
    body.length > MAX_MESSAGE_LENGTH
      ? validation.error?.issues[0].message
      : null;

  return (
    <>
      {isResolving && (
        <Notice
          tone="blue"
          icon="cellular-outline"
          text="Checking whether your message arrived"
        />
      )}
      <TextField
        isLabelHidden
        multiline
        label="Message"
        placeholder="Write a message"
        value={body}
        error={error?.message ?? lengthError}
        onChangeText={updateBody}
        trailing={
          <Button
            isCompact
            title="Send"
            isLoading={isPending}
            disabled={!isOnline || !validation.success}
            onPress={sendMessage}
          />
        }
      />
    </>
  );
};
