import { Refusal } from "../errors.js";
import { callProvider } from "./budget.js";
import { photoKey, toSourceId } from "./savePlaces.js";

const WIDTH = 1000;

// Encoding it anew proves that what we serve from our own address is a picture.
const toWebp = async (bytes) => {
  const { default: sharp } = await import("sharp");
  return sharp(bytes)
    .autoOrient()
    .resize(WIDTH, WIDTH, { fit: "inside", withoutEnlargement: true })
    .webp({ effort: 2 })
    .toBuffer();
};

const fetchPhoto = async (context, { placeId, key }, share) => {
  const { db, now, places } = context;
  const place = await db.row(
    "select venue_id, facts -> 'photoNames' as names from venue_facts where source = 'provider' and source_id = $1",
    [toSourceId(placeId)],
  );
  const name = place?.names?.find((known) => photoKey(known) === key);
  if (!name || !places)
    throw new Refusal(404, "photo_not_found", "We can't find that photo.");

  const called = await callProvider(
    context,
    { kind: "photos", share },
    (provider) => provider.readPhoto(name, WIDTH),
  );
  const image =
    called?.answer && (await toWebp(called.answer).catch(() => null));
  if (!image)
    throw new Refusal(
      503,
      "photo_unavailable",
      "That photo can't be shown right now.",
    );
  await db.run(
    "insert into place_photos values ($1, $2, $3, $4) on conflict do nothing",
    [key, place.venueId, image, now()],
  );
  return image;
};

/** A venue's photo as WebP, paid for once. */
export const readPhoto = async (context, photo, share) => {
  const kept = await context.db.row(
    "select image from place_photos where key = $1",
    [photo.key],
  );
  return kept?.image ?? fetchPhoto(context, photo, share);
};
