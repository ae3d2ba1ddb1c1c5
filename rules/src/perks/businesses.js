import * as z from "zod";
import { pageQuery, positionQuery, typedText } from "../input.js";
import { searchText, venue, venueId } from "../venues/schemas.js";

const PERK_TEXT_MAX = 60;
export const PERK_LIMIT = { min: 1, max: 20 };

export const perkInput = z.object({
  perkText: typedText("The perk", { min: 3, max: PERK_TEXT_MAX }),
  perkLimitPerDay: z
    .int({
      error: `The daily limit must be from ${PERK_LIMIT.min} to ${PERK_LIMIT.max}.`,
    })
    .min(PERK_LIMIT.min)
    .max(PERK_LIMIT.max),
});

export const newBusinessInput = perkInput.extend({ venueId });

export const businessChanges = perkInput
  .extend({ active: z.boolean() })
  .partial();

export const memberBusiness = z.object({
  id: z.uuid(),
  venueId,
  perkText: z.string(),
  perkLimitPerDay: z.int(),
  active: z.boolean(),
  joinedAt: z.date(),
  venue,
});

export const staffedBusiness = memberBusiness.extend({
  staff: z.array(
    z.object({
      id: z.uuid(),
      email: z.string(),
      displayName: z.string().nullable(),
    }),
  ),
});

export const businessQuery = pageQuery.extend({
  q: searchText,
});

export const businessPage = z.object({
  businesses: z.array(staffedBusiness),
  next: z.string().nullable(),
});

export const nearbyPerksQuery = positionQuery.extend(pageQuery.shape);

const TIMES = { 1: "once", 2: "twice" };

/** "once a day", "3 times a day". */
export const describeLimit = (limit) =>
  `${TIMES[limit] ?? `${limit} times`} a day`;

export const describePerk = ({ perkText, perkLimitPerDay, active }) =>
  `${perkText} · ${active ? describeLimit(perkLimitPerDay) : "paused"}`;
