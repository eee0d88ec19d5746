import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useServices } from "../contexts/ServicesContext.js";
import { useSession } from "../contexts/SessionContext.js";
import { getMessageDraft } from "../services/messages/messageDraft.js";

/** Returns the composer's state and actions. `body` is cleared only once the server confirms the message. */
export const useComposer = ({ lotId, bidderId }) => {
  const draft = getMessageDraft(useServices(), useSession(), {
    lotId,
    bidderId,
  });
  const [body, setBody] = useState(draft.getBody);
  const [isResolving, setIsResolving] = useState(false);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: () => draft.sendDraft(() => setIsResolving(true)),
    onSettled: () => {
      setIsResolving(false);
      setBody(draft.getBody());
    },
  });

  const updateBody = (text) => {
    if (error) reset();
    draft.setBody(text);
    setBody(text);
  };
  return {
    body,
    isPending,
    isResolving,
    error,
    updateBody,
    sendMessage: () => mutate(),
  };
};
