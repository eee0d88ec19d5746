import { randomUUID } from "expo-crypto";
import { getViewerKey } from "../cache/queryKeys.js";
import { sendIdempotentRequest } from "../connection/idempotentRequest.js";

const NOT_SENT_MESSAGE = "Not sent. Tap Send to try again";

/**
 * Returns accessors for a thread's persisted draft. The draft keeps its `requestId` until it is
 * edited or its send completes, so resending after a restart cannot duplicate the message.
 */
export const getMessageDraft = (services, viewer, { lotId, bidderId }) => {
  const queryKey = getViewerKey(viewer, "draft", lotId, bidderId);
  const readDraft = () =>
    services.queryClient.getQueryData(queryKey) ?? { body: "" };

  const getBody = () => readDraft().body;

  const setBody = (body) =>
    services.queryClient.setQueryData(queryKey, {
      body,
      requestId: randomUUID(),
    });

  /** Rejects with a user-facing message if the draft was not sent. */
  const sendDraft = async (onResponseOverdue) => {
    const { body, requestId } = readDraft();
    const result = await sendIdempotentRequest(services, {
      userId: viewer.userId,
      functionName: "sendMessage",
      resolveFunctionName: "resolveMessage",
      data: { lotId, bidderId, body, requestId },
      onResponseOverdue,
    });
    if (!result) return;
    if (result.response?.threadId) {
      // Keeps any text typed while the request was in flight.
      setBody(getBody().replace(body, "").trimStart());
      return;
    }
    // The server may have cancelled `requestId`, so a retry needs a new one.
    setBody(getBody());
    throw new Error(result.refusal?.message ?? NOT_SENT_MESSAGE);
  };

  return { getBody, setBody, sendDraft };
};
