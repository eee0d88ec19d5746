import * as z from "zod";
import { messageBodySchema } from "../auction/forms.js";
import { callable, idSchema } from "../platform/callable.js";
import { markThreadRead } from "./markThreadRead.js";
import { resolveMessage } from "./receipts.js";
import { sendMessage } from "./sendMessage.js";

const requestId = idSchema("requestId");

/** Each callable counts its own `rate`, per user and instance. */
const SHARED_OPTIONS = {
  signedOut: "Sign in to use messages",
  rate: {
    calls: 120,
    seconds: 60,
    message: "Too many messages. Try again in a minute",
  },
  maxInstances: 10,
};

export const createMessages = (context) => ({
  functions: {
    sendMessage: callable(
      context,
      {
        ...SHARED_OPTIONS,
        // A cold start could exceed the 5 s delivery deadline.
        minInstances: 1,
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
      { ...SHARED_OPTIONS, input: z.object({ requestId }) },
      (request) => resolveMessage(context, request),
    ),
    markThreadRead: callable(
      context,
      {
        ...SHARED_OPTIONS,
        input: z.object({ threadId: idSchema("threadId") }),
      },
      (request) => markThreadRead(context, request),
    ),
  },
});
