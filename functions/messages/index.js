import * as z from "zod";
import { messageBodySchema } from "../auction/forms.js";
import { callable, idSchema } from "../platform/callable.js";
import { markThreadRead } from "./markThreadRead.js";
import { resolveMessage, sendMessage } from "./sendMessage.js";

const signedOut = "Sign in to use messages";
const requestId = idSchema("requestId");

const MESSAGE_RATE = {
  calls: 120,
  seconds: 60,
  message: "Too many messages. Try again in a minute",
};

export const createMessages = (context) => ({
  functions: {
    sendMessage: callable(
      context,
      {
        signedOut,
        rate: MESSAGE_RATE,
        input: z.object({
          lotId: idSchema("lotId"),
          bidderId: idSchema("bidderId").nullish(),
          body: messageBodySchema,
          requestId,
        }),
      },
      (request) => sendMessage(context, request),
    ),
    resolveMessage: callable(
      context,
      { signedOut, input: z.object({ requestId }) },
      (request) => resolveMessage(context, request),
    ),
    markThreadRead: callable(
      context,
      { signedOut, input: z.object({ threadId: idSchema("threadId") }) },
      (request) => markThreadRead(context, request),
    ),
  },
});
