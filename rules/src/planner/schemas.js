import * as z from "zod";
import { position, typedText } from "../input.js";
import { leg, startTime, travelMode } from "../routes/schemas.js";
import { THEMES } from "../routes/themes.js";
import { STOPS } from "../routes/vocabulary.js";
import { venue, venueId } from "../venues/schemas.js";
import { OUTINGS, startTimesFor } from "./outings.js";

export const REMEMBERED_PLANS = 8;

const theme = z.enum(Object.keys(OUTINGS), {
  error: "Choose a kind of outing.",
});

export const planInput = position
  .extend({
    theme,
    district: typedText("The district", { max: 100 }).nullable().default(null),
    date: z.iso.date({ error: "Give the day as YYYY-MM-DD." }),
    startTime,
    mode: travelMode,
    // The venue ids of plans already seen, for "Another plan".
    earlierPlans: z
      .array(z.array(venueId).max(STOPS.max))
      .max(REMEMBERED_PLANS)
      .default([]),
  })
  .superRefine((input, context) => {
    const times = startTimesFor(input.theme);
    const [first, last] = [times[0], times[times.length - 1]];
    if (input.startTime >= first && input.startTime <= last) return;
    context.addIssue({
      code: "custom",
      path: ["startTime"],
      message: `“${THEMES[input.theme]}” starts between ${first} and ${last}.`,
    });
  });

export const plan = z.object({
  title: z.string(),
  theme,
  district: z.string().nullable(),
  mode: travelMode,
  startTime,
  stops: z.array(
    z.object({
      venueId,
      venue,
      course: z.string(),
      arrivesAt: z.iso.datetime(),
      stayMinutes: z.int(),
    }),
  ),
  legs: z.array(leg),
  unmet: z.array(z.string()),
});
