import assert from "node:assert/strict";
import { test } from "node:test";
import {
  TERMS_VERSION,
  cardSchema,
  messageBodySchema,
  newAccountSchema,
  passwordResetSchema,
  profileSchema,
  registrationSchema,
  signInSchema,
} from "../../functions/auction/forms.js";
import { COUNTRIES } from "../../functions/auction/places.js";

const PROFILE = {
  firstName: "Sample",
  lastName: "Bidder",
  phone: "+13085550142",
  country: "US",
  region: "NE",
};
const NEW_ACCOUNT = {
  ...PROFILE,
  email: "sample@example.com",
  password: "long enough",
  acceptedTerms: true,
};
const EXPIRY_YEAR = (new Date().getFullYear() + 3) % 100;
const CARD = {
  cardNumber: "4242424242424242",
  expiry: `12/${EXPIRY_YEAR}`,
  securityCode: "123",
};
const AMEX_NUMBER = "3782 822463 10005";

/** Returns the error messages of `values` by field name. */
const getFieldErrors = (schema, values) => {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(
    issues.map(({ path, message }) => [path.join("."), message]),
  );
};

const getBodyError = (body) =>
  messageBodySchema.safeParse(body).error?.issues[0].message;

test("an empty registration form reports every field at once", () => {
  const emptyForm = {
    firstName: "",
    lastName: "",
    phone: "",
    country: "",
    region: "",
    email: "",
    password: "",
    acceptedTerms: false,
  };
  assert.deepEqual(getFieldErrors(newAccountSchema, emptyForm), {
    firstName: "Enter your first name",
    lastName: "Enter your last name",
    phone: "Enter a phone number with its area code",
    country: "Choose the United States, Canada or Mexico",
    region: "Choose your state or province",
    email: "Enter your email",
    password: "Use at least 8 characters",
    acceptedTerms: "Agree to the bidding terms to register",
  });
});

test("the server accepts the parsed registration form unchanged", () => {
  const { email, password, ...request } = newAccountSchema.parse(NEW_ACCOUNT);
  assert.deepEqual(registrationSchema.parse(request), request);
});

test("the parsed registration form carries this build's terms version", () => {
  assert.equal(newAccountSchema.parse(NEW_ACCOUNT).termsVersion, TERMS_VERSION);
});

test("an unpublished terms version is refused", () => {
  const errors = getFieldErrors(registrationSchema, {
    ...NEW_ACCOUNT,
    termsVersion: "1999-01",
  });
  assert.deepEqual(Object.keys(errors), ["termsVersion"]);
});

test("names are trimmed and otherwise kept as typed", () => {
  for (const lastName of [
    "O'Brien",
    "D’Amour",
    "Núñez-Peña",
    "St. Pierre",
    "李",
  ])
    assert.equal(
      profileSchema.parse({ ...PROFILE, lastName: ` ${lastName} ` }).lastName,
      lastName,
    );
});

test("a name holds at most 80 characters", () => {
  const profile = {
    ...PROFILE,
    firstName: "x".repeat(80),
    lastName: "x".repeat(81),
  };
  assert.deepEqual(getFieldErrors(profileSchema, profile), {
    lastName: "Use at most 80 characters",
  });
});

test("every region that the pickers offer parses to its own value", () => {
  for (const { code: country, regions } of COUNTRIES) {
    for (const { value, label } of regions) {
      for (const region of [value, label])
        assert.equal(
          profileSchema.parse({ ...PROFILE, country, region }).region,
          value,
        );
    }
  }
});

test("a region of another country is refused", () => {
  assert.deepEqual(
    getFieldErrors(profileSchema, { ...PROFILE, region: "Ontario" }),
    { region: "Choose your state or province" },
  );
});

test("an email is trimmed and lowercased", () => {
  assert.deepEqual(
    passwordResetSchema.parse({ email: " Sample.O'Brien@Example.COM " }),
    { email: "sample.o'brien@example.com" },
  );
});

test("a malformed email is refused", () => {
  assert.deepEqual(
    getFieldErrors(passwordResetSchema, { email: "sample@example" }),
    { email: "Enter an email such as name@example.com" },
  );
});

test("a password keeps its spaces", () => {
  const credentials = { email: "sample@example.com", password: " two words " };
  assert.deepEqual(signInSchema.parse(credentials), credentials);
});

test("sign-in requires a password", () => {
  assert.deepEqual(
    getFieldErrors(signInSchema, { email: "sample@example.com", password: "" }),
    { password: "Enter your password" },
  );
});

const VALID_CARD_FIELDS = {
  "spaces in the number": { cardNumber: " 4242 4242 4242 4242 " },
  "dashes in the number": { cardNumber: "4242-4242-4242-4242" },
  "spaces in the expiry": { expiry: `12 / ${EXPIRY_YEAR}` },
  "an Amex number and a 4-digit code": {
    cardNumber: AMEX_NUMBER,
    securityCode: "1234",
  },
};

for (const [description, fields] of Object.entries(VALID_CARD_FIELDS)) {
  test(`a card with ${description} is accepted`, () => {
    assert.deepEqual(getFieldErrors(cardSchema, { ...CARD, ...fields }), {});
  });
}

test("a card number with a wrong checksum or length is refused", () => {
  for (const cardNumber of ["4242424242424241", "6212345678901234", "4242", ""])
    assert.deepEqual(getFieldErrors(cardSchema, { ...CARD, cardNumber }), {
      cardNumber: "Check the card number",
    });
});

test("a past or malformed expiry is refused", () => {
  for (const expiry of ["01/20", `13/${EXPIRY_YEAR}`, "12", ""])
    assert.deepEqual(getFieldErrors(cardSchema, { ...CARD, expiry }), {
      expiry: "Enter a future expiry as MM/YY",
    });
});

test("a security code that does not fit the card type is refused", () => {
  for (const fields of [
    { securityCode: "1234" },
    { securityCode: "12a" },
    { cardNumber: AMEX_NUMBER },
  ])
    assert.deepEqual(getFieldErrors(cardSchema, { ...CARD, ...fields }), {
      securityCode: "Enter the security code from the card",
    });
});

test("a blank or missing message body is refused", () => {
  for (const body of ["", " \n ", null])
    assert.equal(getBodyError(body), "Write a message");
});

test("a message body holds at most 2,000 code points", () => {
  assert.equal(getBodyError("🚜".repeat(2000)), undefined);
  assert.equal(
    getBodyError("x".repeat(2001)),
    "A message holds at most 2,000 characters",
  );
});
