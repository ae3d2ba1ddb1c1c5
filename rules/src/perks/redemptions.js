import * as z from "zod";
import { venueId } from "../venues/schemas.js";
import { memberBusiness } from "./businesses.js";

export const cardToken = z.object({ token: z.string().trim() });

export const typedCode = z
  .string()
  .trim()
  .min(1, "Scan or paste a code first.");

export const scanPreview = z.object({
  scanId: z.uuid(),
  displayName: z.string(),
  perkText: z.string(),
  usedToday: z.int(),
  perkLimitPerDay: z.int(),
});

/** The preview's `scanId` tells a repeat from a second till that shares the staff account. */
export const confirmation = cardToken.extend({ scanId: z.uuid().optional() });

export const redemption = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  businessId: z.uuid(),
  staffId: z.uuid(),
  perkText: z.string(),
  at: z.date(),
});

const listed = redemption.pick({ id: true, perkText: true, at: true });

export const perkHistoryPage = z.object({
  redemptions: z.array(
    listed.extend({ venueId, venueName: z.string(), venueDay: z.iso.date() }),
  ),
  total: z.int(),
  next: z.string().nullable(),
});

export const todayPage = z.object({
  business: memberBusiness,
  redemptions: z.array(listed.extend({ displayName: z.string() })),
  total: z.int(),
  next: z.string().nullable(),
});
