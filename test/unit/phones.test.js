import assert from "node:assert/strict";
import { test } from "node:test";
import {
  formatPhone,
  parsePhone,
  splitPhone,
} from "../../functions/auction/phones.js";

test("common spellings of a US number parse to E.164", () => {
  for (const text of [
    "3085550142",
    "(308) 555-0142",
    "308.555.0142",
    "1-308-555-0142",
    " +1 308 555 0142 ",
  ])
    assert.equal(parsePhone(text, "US"), "+13085550142", text);
});

test("a number pasted with direction marks and a non-breaking hyphen parses", () => {
  assert.equal(
    parsePhone("\u202a+1 (308) 555\u20110142\u202c"),
    "+13085550142",
  );
});

test("a Mexican number parses with or without its legacy prefix", () => {
  for (const text of [
    "55 1234 5678",
    "+52 55 1234 5678",
    "+52 1 55 1234 5678",
    "044 55 1234 5678",
    "01 55 1234 5678",
  ])
    assert.equal(parsePhone(text, "MX"), "+525512345678", text);
});

test("a calling code overrides the default country", () => {
  assert.equal(parsePhone("+1 308 555 0142", "MX"), "+13085550142");
});

test("a number without an area code is invalid in every country", () => {
  for (const country of ["US", "CA", "MX"]) {
    for (const text of ["555-0142", "310-0142"])
      assert.equal(
        parsePhone(text, country),
        undefined,
        `${text} in ${country}`,
      );
  }
});

test("text with too many digits or none is invalid", () => {
  for (const text of ["308 555 01423", "call me", ""])
    assert.equal(parsePhone(text, "US"), undefined, text);
});

test("formatPhone groups the digits of an E.164 number", () => {
  assert.equal(formatPhone("+13085550142"), "+1 308 555 0142");
});

test("formatPhone returns other text unchanged", () => {
  assert.equal(formatPhone("308-555-0142"), "308-555-0142");
});

test("the parts from splitPhone parse back to the same number", () => {
  for (const phone of [
    "+13085550142",
    "+14165550142",
    "+525512345678",
    "+442079460958",
  ]) {
    const { digits, country } = splitPhone(phone);
    assert.equal(parsePhone(digits, country), phone);
  }
});
