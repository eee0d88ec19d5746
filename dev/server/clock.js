import fs from "node:fs";
import { devPath, ports } from "../emulators/environment.js";

// The offset sits in a file, so that every process of one run shares the clock at little cost.
const offsetFile = () => devPath(`clock-${ports().firestore}`);

/** A clock that can be set, and that runs on from there. */
export const devClock = {
  now: () => Date.now() + Number(fs.readFileSync(offsetFile(), "utf8")),

  set: (now) => {
    const draft = `${offsetFile()}.${process.pid}`;
    fs.mkdirSync(devPath(), { recursive: true });
    fs.writeFileSync(draft, String(now - Date.now()));
    fs.renameSync(draft, offsetFile());
  },
};

const SAVED_OFFSET = "dev/clock";

/** Keeps the offset with the data, so that it outlasts a restart. */
export const saveClock = (db) =>
  db.doc(SAVED_OFFSET).set({ offset: devClock.now() - Date.now() });

/** Sets the clock from the data. False if the data has no clock yet. */
export const restoreClock = async (db) => {
  const saved = await db.doc(SAVED_OFFSET).get();
  if (saved.exists) devClock.set(Date.now() + saved.get("offset"));
  return saved.exists;
};
