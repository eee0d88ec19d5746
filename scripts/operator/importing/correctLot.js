import { FieldValue } from "firebase-admin/firestore";
import { openingState } from "../../../functions/auction/applyBid.js";
import { mediaRecords } from "../../../functions/catalogue/records.js";
import { SPEC_FIELDS } from "../catalogue/columns.js";
import { galleryOf } from "./compareLot.js";

/** Rewrites a gallery, keeping the size that is on record for a picture that stays. */
const replaceGallery = (db, batch, { lot, media }, gallery) => {
  const records = mediaRecords(lot.id, gallery);
  for (const { path, data } of records) {
    const { width = null, height = null } =
      media.find(({ key }) => key === data.key) ?? {};
    batch.set(db.doc(path), { ...data, width, height });
  }
  for (const { id } of media) {
    const old = db.doc(`media/${id}`);
    if (!records.some(({ path }) => path === old.path)) batch.delete(old);
  }
};

/** Adds to a batch only the fields that changed, and those that follow from them. */
export const correctLot = (db, batch, stored, changes) => {
  const { lot, secret, media, updateTime } = stored;
  const { reservePrice, photos, videos, ...listing } = Object.fromEntries(
    changes.map(({ field, to }) => [
      SPEC_FIELDS.includes(field) ? `specs.${field}` : field,
      to,
    ]),
  );
  const update = { ...listing, updatedAt: FieldValue.serverTimestamp() };

  const newReserve = reservePrice !== undefined && { reservePrice };
  if (newReserve) {
    batch.set(db.doc(`lotSecrets/${lot.id}`), newReserve, { merge: true });
  }
  if (newReserve || listing.startingPrice) {
    const terms = { ...lot, ...listing };
    Object.assign(update, openingState(terms, { ...secret, ...newReserve }));
  }
  if (photos || videos) {
    const old = galleryOf(media);
    const gallery = {
      photos: photos ?? old.photos,
      videos: videos ?? old.videos,
    };
    replaceGallery(db, batch, stored, gallery);
    update.photoKey = gallery.photos[0] ?? null;
  }

  // A first bid must fail the batch, since it fixes the terms. A lot that has bids takes only
  // changes that no bid cares about, so busy bidding never holds an import up.
  const precondition =
    lot.bidCount > 0 ? { exists: true } : { lastUpdateTime: updateTime };
  batch.update(db.doc(`lots/${lot.id}`), update, precondition);
};
