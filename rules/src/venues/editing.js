import * as z from "zod";
import { position, typedText } from "../input.js";
import { FEWEST_TAX_DIGITS } from "../receipts.js";
import { WEEKDAYS } from "./clock.js";
import { MAX_CUISINES } from "./cuisines.js";
import * as venues from "./schemas.js";
import { readDay } from "./typedHours.js";

const MAX_RECEIPT_NAMES = 20;

const optionalText = (label, max, pattern, error) =>
  typedText(label, { max }).refine(
    (text) => text === "" || pattern.test(text),
    { error },
  );

const dayText = typedText("A day's hours", { max: 80 }).refine(
  (text) => readDay(text) !== null,
  {
    error: "Give hours on the 24-hour clock, like 12:00-15:00, 18:00-01:00.",
  },
);

// An empty day among filled ones could mean closed, or unknown.
const weekTexts = z
  .array(dayText)
  .length(WEEKDAYS.length)
  .superRefine((texts, check) => {
    texts.forEach((text, day) => {
      if (text === "" && texts.some(Boolean))
        check.addIssue({
          code: "custom",
          path: [day],
          message: `Give ${WEEKDAYS[day]}'s hours, or type Closed.`,
        });
    });
  });

/** What an editor can say of a venue. An empty text means that it has none. */
const venueDetails = z.strictObject({
  name: typedText("The name", { min: 1, max: 120 }),
  kind: venues.kind,
  status: venues.status,
  position: z.object(position.shape, {
    error: "Give a latitude and a longitude, like 50.7753, 6.0839.",
  }),
  address: typedText("The address", { max: 200 }),
  phone: optionalText(
    "The phone number",
    40,
    /^\+?[ ()./–-]*(\d[ ()./–-]*){5,}$/,
    "Give the phone number in digits, like +49 241 12345.",
  ),
  website: optionalText(
    "The website",
    300,
    /^(https?:\/\/)?[^\s/:@.]+(\.[^\s/:@.]+)+(:\d+)?(\/\S*)?$/i,
    "Give a web address, like example.com.",
  ),
  cuisine: z
    .array(venues.cuisine)
    .max(MAX_CUISINES, `Choose up to ${MAX_CUISINES} cuisines.`),
  priceLevel: venues.priceLevel.nullable(),
  tags: z.array(venues.preferenceTag),
  atmosphere: z.array(venues.atmosphere),
  hours: weekTexts,
  taxNumber: optionalText(
    "The tax number",
    30,
    new RegExp(`(\\d\\D*){${FEWEST_TAX_DIGITS}}`),
    `A tax number has at least ${FEWEST_TAX_DIGITS} digits.`,
  ),
  receiptNames: z
    .array(typedText("A printed name", { min: 1, max: 120 }))
    .max(MAX_RECEIPT_NAMES, `Give up to ${MAX_RECEIPT_NAMES} printed names.`),
});

export const venueCorrection = venueDetails.partial();

export const newVenue = venueCorrection.extend(
  venueDetails.pick({ name: true, position: true }).shape,
);

/** A venue with what only editors see. */
export const editorsVenue = venues.venue.extend({
  taxNumber: z.string().nullable(),
  receiptNames: z.array(z.string()),
});
