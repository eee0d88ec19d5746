import { onDocumentCreated } from "firebase-functions/firestore";
import { deliverAlert, retryDeliveries } from "./delivery.js";
import { sendEndingSoon } from "./endingSoon.js";

export const createAlerts = (context) => ({
  functions: {
    deliverAlert: onDocumentCreated("alerts/{id}", ({ data }) =>
      deliverAlert(context, data),
    ),
  },
  jobs: [() => sendEndingSoon(context), () => retryDeliveries(context)],
});
