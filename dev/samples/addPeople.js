import { setRecordGroups } from "../../functions/platform/batches.js";
import { setDealerOf } from "../../scripts/operator/roles.js";
import { DEALERS } from "./dealers.js";
import { LOGINS, PASSWORD, RIVALS } from "./people.js";

const CARD = {
  cardNumber: "4242 4242 4242 4242",
  expiry: `12/${(new Date().getFullYear() + 3) % 100}`,
  securityCode: "123",
};

const addPerson = async (server, person, index) => {
  const { id: uid, email, firstName, lastName } = person;
  const password = LOGINS.includes(person) ? PASSWORD : undefined;
  await server.auth.createUser({ uid, email, password }).catch((error) => {
    if (!error.code?.endsWith("-already-exists")) throw error;
  });
  await server.callAs(person, "completeRegistration", {
    firstName,
    lastName,
    phone: `+130855501${60 + index}`,
    country: "US",
    region: "NE",
    acceptedTerms: true,
  });
  if (person.verified) await server.callAs(person, "verifyBidder", CARD);
  if (person.dealerId) await setDealerOf(server, { uid }, person.dealerId);
};

/** Adds the sample dealers and accounts. Safe to repeat. */
export const addPeople = (server) =>
  Promise.all([
    setRecordGroups(server.db, [
      DEALERS.map(({ id, sells, ...data }) => ({
        path: `dealers/${id}`,
        data,
      })),
    ]),
    ...[...LOGINS, ...RIVALS].map((person, index) =>
      addPerson(server, person, index),
    ),
  ]);
