import { position, typedText } from "@morselway/rules/input";
import { IANAZone } from "luxon";
import * as z from "zod";

/** An object in which a field that makes no sense counts as missing. */
const lenient = (shape) =>
  z.object(
    Object.fromEntries(
      Object.entries(shape).map(([name, field]) => [
        name,
        field.optional().catch(undefined),
      ]),
    ),
  );

const text = typedText("The text", { min: 1, max: 300 });
const link = z.url({ protocol: /^https?$/, normalize: true });
const placeId = z.string().regex(/^[\w-]{1,290}$/);
const upTo = (max) => z.int().min(0).max(max);

// The protocol may leave a zero out.
const moment = z.object({
  day: upTo(6).default(0),
  hour: upTo(24).default(0),
  minute: upTo(59).default(0),
});

/** The fields of a Place that we ask for and read. */
export const placeSchema = lenient({
  id: placeId,
  displayName: z.object({ text }),
  location: z.object({
    latitude: position.shape.lat,
    longitude: position.shape.lng,
  }),
  formattedAddress: text,
  shortFormattedAddress: text,
  addressComponents: z.array(
    lenient({ longText: text, shortText: text, types: z.array(text) }),
  ),
  types: z.array(text),
  primaryType: text,
  businessStatus: text,
  movedPlaceId: placeId,
  rating: z.number().min(1).max(5),
  userRatingCount: z.int32().min(0),
  priceLevel: text,
  regularOpeningHours: z.object({
    periods: z.array(z.object({ open: moment, close: moment.optional() })),
  }),
  timeZone: z.object({
    id: z
      .string()
      .regex(/^[A-Z]/)
      .refine(IANAZone.isValidZone),
  }),
  internationalPhoneNumber: text,
  websiteUri: link,
  servesVegetarianFood: z.boolean(),
  allowsDogs: z.boolean(),
  goodForChildren: z.boolean(),
  goodForGroups: z.boolean(),
  outdoorSeating: z.boolean(),
  liveMusic: z.boolean(),
  photos: z.array(
    lenient({
      name: z.string().regex(/^places\/[\w-]+\/photos\/[\w-]+$/),
      authorAttributions: z.array(lenient({ displayName: text, uri: link })),
    }),
  ),
  attributions: z.array(lenient({ provider: text, providerUri: link })),
});

export const detailsReply = placeSchema.extend({ id: placeId });

// No matches is `{}`. Any other reply without places is no answer at all.
export const searchReply = z
  .object({ places: z.array(placeSchema.catch({})) })
  .or(z.strictObject({}));

export const photoReply = z.object({ photoUri: link });
