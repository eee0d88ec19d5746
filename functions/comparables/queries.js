export const salesInCategory = (db, { currency, category }) =>
  db
    .collection("lots")
    .where("state", "==", "sold")
    .where("currency", "==", currency)
    .where("category", "==", category)
    .orderBy("endAt", "desc");

export const salesOfManufacturer = (
  db,
  { currency, category, manufacturers },
) =>
  salesInCategory(db, { currency, category }).where(
    "manufacturer",
    "in",
    manufacturers,
  );

export const salesOfModel = (db, { currency, category, models }) =>
  salesInCategory(db, { currency, category }).where("model", "in", models);
