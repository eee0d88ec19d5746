const text = (value) => String(value ?? "").trim() || null;

const number = (value) => (Number.isFinite(value) ? value : null);

/** What search reads of a lot and no bid changes, with null for whatever is blank. */
export const listingOf = (lot) => ({
  id: lot.id,
  lotNumber: text(lot.lotNumber),
  industry: text(lot.industry),
  kind: text(lot.kind),
  category: text(lot.category),
  manufacturer: text(lot.manufacturer),
  model: text(lot.model),
  year: number(lot.year) || null,
  hours: number(lot.specs?.hours),
  mileage: number(lot.specs?.mileage),
  horsepower: number(lot.specs?.horsepower),
  vin: text(lot.specs?.vin),
  description: text(lot.description),
  city: text(lot.city),
  region: text(lot.region),
  country: text(lot.country),
  lat: number(lot.lat),
  lng: number(lot.lng),
  endAt: number(lot.endAt),
});
