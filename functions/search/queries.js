import { Timestamp } from "firebase-admin/firestore";
import { INDUSTRIES } from "../auction/lots.js";
import { OPEN_STATES } from "../auction/windows.js";

export const openLots = (db) =>
  db.collection("lots").where("state", "in", OPEN_STATES);

export const lotsUpdatedSince = (db, { since }) =>
  db
    .collection("lots")
    .where("industry", "in", INDUSTRIES)
    .where("updatedAt", ">=", Timestamp.fromMillis(since))
    .orderBy("updatedAt");

export const lotsUpdatedBetween = (db, { since, until }) =>
  lotsUpdatedSince(db, { since }).where(
    "updatedAt",
    "<",
    Timestamp.fromMillis(until),
  );

/** The latest year's worth, which reaches back past every auction that is still to close. */
export const lotsNumbered = (db, { lotNumbers }) =>
  db
    .collection("lots")
    .where("lotNumber", "in", lotNumbers)
    .orderBy("endAt", "desc")
    .limit(52);
