import { onDocumentCreated } from "firebase-functions/firestore";
import { deliverAlert, retryDeliveries } from "./delivery.js";
import { sendEndingSoon } from "./endingSoon.js";

export const createAlerts = (context) => ({
  functions: {
    deliverAlert: onDocumentCreated(
      // A cold start would use most of an outbid alert's 10 s deadline.
      { document: "alerts/{id}", memory: "512MiB", minInstances: 1 },
      ({ data }) => deliverAlert(context, data),
    ),
  },
  jobs: [() => sendEndingSoon(context), () => retryDeliveries(context)],
});
