export const PROJECT_ID = "demo-hammerday";
export const REGION = "us-central1";
export const READY = "Hammerday is ready";

const PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  push: 9098,
  hub: 4400,
  logging: 4502,
  firestoreSocket: 9150,
  eventarc: 9297,
  tasks: 9496,
};

/** Every port, moved by `offset` so that tests and benchmarks can run beside `npm run dev`. */
export const portsAt = (offset = 0) =>
  Object.fromEntries(
    Object.entries(PORTS).map(([name, port]) => [name, port + Number(offset)]),
  );
