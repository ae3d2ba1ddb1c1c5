import * as z from "zod";
import {
  pageQuery,
  position,
  positionQuery,
  queryList,
  queryNumber,
  typedText,
} from "../input.js";
import { CUISINES } from "./cuisines.js";
import {
  ATMOSPHERES,
  DIETS,
  KINDS,
  PREFERENCE_TAGS,
  RADIUS_KM,
  SORTS,
  STATUSES,
} from "./vocabulary.js";

const idIn = (vocabulary, error) => z.enum(Object.keys(vocabulary), { error });

export const venueId = z.string().min(1).max(300);
export const venueParams = z.object({ id: venueId });
export const cuisine = idIn(CUISINES, "That isn't a cuisine we know.");
export const preferenceTag = idIn(PREFERENCE_TAGS);
export const atmosphere = idIn(ATMOSPHERES);
export const kind = idIn(KINDS);
export const status = idIn(STATUSES);
export const priceLevel = z
  .int({ error: "The budget must be from 1 to 4." })
  .min(1)
  .max(4);

// Minutes between one day's midnights, on the venue's clock. A range with a doubt is not known to be open.
const dayRanges = z.array(
  z.object({
    from: z.int(),
    to: z.int(),
    doubt: z.enum(["unknown", "open_end"]).optional(),
  }),
);

// `week` starts on Monday. A date in `exceptions` replaces its weekday's ranges.
const openingHours = z.object({
  week: z.array(dayRanges).length(7),
  exceptions: z.record(z.string(), dayRanges),
});

const credit = z.object({ text: z.string(), url: z.string().nullish() });

export const venue = z.object({
  id: venueId,
  name: z.string(),
  ...position.shape,
  kind,
  status,
  address: z.string().nullable(),
  district: z.string().nullable(),
  city: z.string().nullable(),
  country: z.string().nullable(),
  cuisine: z.array(cuisine),
  priceLevel: priceLevel.nullable(),
  atmosphere: z.array(atmosphere),
  tags: z.array(preferenceTag),
  onlyDiet: z.enum(DIETS).nullable(),
  confirmedByDiners: z.array(z.string()),
  externalRating: z.number().nullable(),
  externalRatingCount: z.int().nullable(),
  externalSource: z.string().nullable(),
  appRating: z.number().nullable(),
  verifiedCount: z.int(),
  openingHours: openingHours.nullable(),
  timeZone: z.string(),
  // Each offset holds from its `from`, in milliseconds since 1970, until the next one's.
  utcOffsets: z.array(z.object({ from: z.number(), minutes: z.int() })).min(1),
  photoRefs: z.array(z.string()),
  // For each photo, its authors.
  photoCredits: z.array(z.array(credit)),
  credits: z.array(credit),
  phone: z.string().nullable(),
  website: z.string().nullable(),
  perk: z.string().nullable(),
  fetchedAt: z.iso.datetime(),
  distanceMeters: z.int().optional(),
});

const queryFlag = z.stringbool().or(z.boolean()).default(false);

export const searchText = typedText("The search", { max: 100 }).default("");

export const areaQuery = positionQuery.extend({
  radiusKm: queryNumber(
    z
      .number({
        error: `The radius must be from ${RADIUS_KM.min} to ${RADIUS_KM.max} km.`,
      })
      .min(RADIUS_KM.min)
      .max(RADIUS_KM.max)
      .default(RADIUS_KM.default),
  ),
});

export const filterQuery = areaQuery.extend({
  cuisine: queryList(cuisine),
  budget: queryList(queryNumber(priceLevel)),
  atmosphere: queryList(atmosphere),
  tags: queryList(preferenceTag),
  matchAll: queryFlag,
  kinds: queryList(kind),
  openNow: queryFlag,
  q: searchText,
});

export const nearbyQuery = filterQuery.extend({
  sort: idIn(SORTS).default("distance"),
  prefer: queryList(preferenceTag),
  ...pageQuery.shape,
});

// A view is the circle that the map shows, when that is less than the whole result.
export const mapQuery = filterQuery.extend({
  viewLat: queryNumber(position.shape.lat.optional()),
  viewLng: queryNumber(position.shape.lng.optional()),
  viewKm: queryNumber(z.number().min(0.001).max(20_000).optional()),
});

export const venuePage = z.object({
  venues: z.array(venue),
  next: z.string().nullable(),
  // True while the place provider is still being asked about this area.
  filling: z.boolean().optional(),
});

export const venueCount = z.object({ count: z.int() });

export const venueFacets = z.object({
  cuisines: z.array(z.object({ id: cuisine, count: z.int() })),
});

// Every match is either a point or counted in a cluster.
export const venueMap = z.object({
  points: z.array(
    venue.pick({ id: true, name: true, lat: true, lng: true, kind: true }),
  ),
  clusters: z.array(position.extend({ count: z.int() })),
});

export const districtQuery = z.object({
  q: searchText,
  lat: queryNumber(position.shape.lat.optional()),
  lng: queryNumber(position.shape.lng.optional()),
  kind: z.enum(["city", "district"]).optional(),
});

export const districtList = z.object({
  districts: z.array(
    position.extend({
      id: z.string(),
      kind: z.enum(["city", "district"]),
      name: z.string(),
      city: z.string(),
      country: z.string(),
      venueCount: z.int(),
      distanceMeters: z.int().optional(),
    }),
  ),
});
