import * as z from "zod";
import {
  pageQuery,
  positionQuery,
  queryList,
  queryNumber,
  typedText,
} from "../input.js";
import { preferenceTag, venue, venueId } from "../venues/schemas.js";
import { STAY_MINUTES } from "./stays.js";
import { THEMES } from "./themes.js";
import {
  STOPS,
  TITLE_LENGTH,
  TRAVEL_MODES,
  VISIBILITIES,
} from "./vocabulary.js";

export const routeId = z
  .guid({ error: "A route's id must be a UUID." })
  .toLowerCase();

export const travelMode = z.enum(Object.keys(TRAVEL_MODES), {
  error: "Choose walking or driving.",
});

const theme = z.enum(Object.keys(THEMES), { error: "Choose a theme." });

const visibility = z.enum(Object.keys(VISIBILITIES), {
  error: "Choose who can see the route.",
});

const district = typedText("The district", { min: 1, max: 100 });

export const startTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, {
  error: "The start time must look like 18:30.",
});

const stayMinutes = z
  .int({
    error: `A stay must be from ${STAY_MINUTES.min} minutes to ${STAY_MINUTES.max / 60} hours.`,
  })
  .min(STAY_MINUTES.min)
  .max(STAY_MINUTES.max);

const stopInputs = z
  .array(
    z.object({ venueId, stayMinutes: stayMinutes.nullable().default(null) }),
    {
      error: `Add at least ${STOPS.min} stops.`,
    },
  )
  .min(STOPS.min)
  .max(STOPS.max, { error: `A route can have ${STOPS.max} stops at most.` })
  .refine(
    (stops) => new Set(stops.map((each) => each.venueId)).size === stops.length,
    {
      error: "Each place can be on a route only once.",
    },
  );

export const routeInput = z.object({
  title: typedText("The title", TITLE_LENGTH),
  theme,
  district,
  mode: travelMode,
  visibility,
  startTime: startTime.nullable().default(null),
  stops: stopInputs,
  // The revision that an edit started from.
  revision: z.int().min(0).max(1_000_000_000).nullish(),
  // Shared by offline edits that build on one another, so that they don't conflict with each other.
  chainId: z.string().min(1).max(100).nullish(),
});

export const leg = z.object({
  meters: z.int(),
  seconds: z.int(),
  polyline: z.string().describe("An encoded polyline, precision 6"),
  estimated: z.boolean(),
  steps: z.array(
    z.object({
      turn: z.enum([
        "start",
        "straight",
        "left",
        "right",
        "back",
        "roundabout",
        "arrive",
      ]),
      text: z.string(),
      meters: z.int(),
    }),
  ),
});

const stop = z.object({
  venueId,
  order: z.int(),
  stayMinutes: stayMinutes.nullable(),
  venue,
});

export const progress = z.object({
  routeId: z.string(),
  startedAt: z.iso.datetime(),
  visitedVenueIds: z.array(venueId),
  // The `order` that each of those venues has now.
  visitedStops: z.array(z.int()),
});

const routeCard = z.object({
  id: z.string(),
  ownerId: z.string().nullable(),
  authorName: z.string().nullable(),
  curated: z.boolean(),
  title: z.string(),
  theme,
  district: z.string(),
  mode: travelMode,
  visibility,
  stopCount: z.int(),
  stopNames: z.array(z.string()),
  totalMeters: z.int(),
  totalSeconds: z.int(),
  durationSeconds: z.int(),
  updatedAt: z.iso.datetime(),
});

export const route = routeCard.extend({
  revision: z.int(),
  startTime: startTime.nullable(),
  shareSlug: z.string().nullable(),
  // Taken out of the community by an editor, after a report.
  withdrawn: z.boolean(),
  canEdit: z.boolean(),
  stops: z.array(stop),
  legs: z.array(leg),
  // The legs that lead past stops that have closed for good.
  bypasses: z.array(leg.extend({ fromVenueId: venueId, toVenueId: venueId })),
  progress: progress.nullable(),
});

export const savedRoute = route.extend({
  // Set when the edit was kept as a route of its own, beside this other one.
  conflictOf: z.string().nullable(),
});

export const shelfQuery = positionQuery.extend({
  tab: z.enum(["curated", "community"]).default("curated"),
});

export const routeListQuery = shelfQuery.extend({
  district: typedText("The district", { max: 100 }).default(""),
  ...pageQuery.shape,
});

export const routeCardPage = z.object({
  routes: z.array(routeCard.extend({ distanceMeters: z.int() })),
  next: z.string().nullable(),
});

export const routePage = z.object({
  routes: z.array(route),
  next: z.string().nullable(),
});

export const swapQuery = z.object({
  venueId,
  arrivesAt: z.iso
    .datetime({ offset: true })
    .startsWith("2", { error: "That arrival is too far from today." }),
  stayMinutes: queryNumber(stayMinutes),
  mode: travelMode,
  prefer: queryList(preferenceTag),
  exclude: queryList(venueId),
});

export const shortestOrderInput = routeInput.pick({ mode: true, stops: true });

export const shortestOrder = z.object({
  venueIds: z.array(venueId),
  savedSeconds: z.int(),
  savedMeters: z.int(),
  estimated: z.boolean(),
});
