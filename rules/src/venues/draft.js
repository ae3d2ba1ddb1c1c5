import { WEEKDAYS } from "./clock.js";
import { newVenue, venueCorrection } from "./editing.js";
import { writeWeek } from "./typedHours.js";

const DEGREES = String.raw`([-+]?\d+(?:[.,]\d+)?)°? ?`;
const POSITION = new RegExp(
  `^\\(?${DEGREES}([NS])?[,; ]+${DEGREES}([EW])?\\)?$`,
);

/** `{lat, lng}` from text as maps apps copy it, such as "50.7753° N, 6.0839° E". Null if it is none. */
export const readPosition = (text) => {
  const parts = POSITION.exec(
    text.trim().toUpperCase().replace(/\s/g, " ").replace(/−/g, "-"),
  );
  // "50,7753" is half a position, with a decimal comma.
  if (!parts || /^-?\d+,\d+$/.test(parts[0])) return null;
  const [lat, lng] = [1, 3].map(
    (at) =>
      Number(parts[at].replace(",", ".")) *
      (/[SW]/.test(parts[at + 1]) ? -1 : 1),
  );
  return { lat, lng };
};

export const writePosition = ({ lat, lng }) =>
  `${lat.toFixed(6)}, ${lng.toFixed(6)}`;

/** The editors' form, filled from a venue or empty. Each day's hours are under its name. */
export const draftOf = (venue) => ({
  name: venue?.name ?? "",
  kind: venue?.kind ?? "restaurant",
  status: venue?.status ?? "open",
  position: venue ? writePosition(venue) : "",
  address: venue?.address ?? "",
  phone: venue?.phone ?? "",
  website: venue?.website ?? "",
  cuisine: venue?.cuisine ?? [],
  priceLevel: venue?.priceLevel ?? null,
  tags: venue?.tags ?? [],
  atmosphere: venue?.atmosphere ?? [],
  taxNumber: venue?.taxNumber ?? "",
  receiptNames: venue?.receiptNames.join("\n") ?? "",
  ...Object.fromEntries(
    writeWeek(venue?.openingHours).map((text, day) => [WEEKDAYS[day], text]),
  ),
});

/** Vegan implies vegetarian, so choosing one can add the other, and dropping one can drop both. */
export const withImpliedDiet = (tags, before) => {
  if (!tags.includes("vegan") || tags.includes("vegetarian")) return tags;
  return before.includes("vegetarian")
    ? tags.filter((tag) => tag !== "vegan")
    : [...tags, "vegetarian"];
};

const toChange = (draft, field) => {
  if (WEEKDAYS.includes(field))
    return ["hours", WEEKDAYS.map((day) => draft[day])];
  if (field === "position") return [field, readPosition(draft.position)];
  if (field === "receiptNames")
    return [
      field,
      draft.receiptNames.split("\n").filter((line) => line.trim()),
    ];
  return [field, draft[field]];
};

/** What to send for a form, and a message for each field that is wrong, or null when none is. */
export const checkDraft = (draft, original) => {
  const changed = Object.keys(draft).filter(
    (field) => String(draft[field]) !== String(original[field]),
  );
  const changes = Object.fromEntries(
    changed.map((field) => toChange(draft, field)),
  );
  const { error } = (original.name ? venueCorrection : newVenue).safeParse(
    changes,
  );
  const messages = error?.issues.map(({ path: [field, day], message }) => [
    field === "hours" ? WEEKDAYS[day] : field,
    message,
  ]);
  return {
    changes,
    isChanged: changed.length > 0,
    errors: error ? Object.fromEntries(messages) : null,
  };
};
