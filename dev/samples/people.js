import { range } from "es-toolkit";

export const PASSWORD = "hammerday-sample";

const person = (name, lastName, fields) => ({
  id: `sample-${name}`,
  email: `${name}@example.com`,
  firstName: "Sample",
  lastName,
  verified: true,
  ...fields,
});

export const BIDDER = person("bidder", "Bidder");

export const NEWCOMER = person("newcomer", "Newcomer", {
  verified: false,
});

export const DEALER = person("dealer", "Dealer", {
  dealerId: "sample-farm",
});

export const LOGINS = [BIDDER, NEWCOMER, DEALER];

/** The competition. They have no password, so nobody signs in as one. */
export const RIVALS = range(1, 17).map((number) =>
  person(`rival-${number}`, `Rival ${number}`),
);
