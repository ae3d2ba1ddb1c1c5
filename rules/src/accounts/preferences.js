import * as z from "zod";
import { cuisine, preferenceTag, priceLevel } from "../venues/schemas.js";
import { RADIUS_KM } from "../venues/vocabulary.js";

const setOf = (item) =>
  z
    .array(item)
    .overwrite((items) => [...new Set(items)])
    .default([]);

export const preferences = z.object({
  tags: setOf(preferenceTag),
  cuisines: setOf(cuisine),
  budget: priceLevel.nullable().default(null),
  radiusKm: z
    .number()
    .min(RADIUS_KM.min)
    .max(RADIUS_KM.max)
    .default(RADIUS_KM.default),
});

export const DEFAULT_PREFERENCES = preferences.parse({});
