import * as z from "zod";
import { queryList, queryNumber, typedText } from "../input.js";
import { MAX_REVIEW_CHARACTERS, MAX_STARS } from "./limits.js";
import { DINER_TAGS } from "./vocabulary.js";

const stars = (aspect) =>
  queryNumber(
    z
      .int({ error: `Give the ${aspect} 1 to ${MAX_STARS} stars.` })
      .min(1)
      .max(MAX_STARS),
  );

export const RECEIPT_MISSING = "Add a photo of your receipt.";

/** What the diner fills in. It also reads the same values as text, which is how a multipart form sends them. */
export const reviewForm = z.object({
  food: stars("food"),
  service: stars("service"),
  value: stars("value"),
  text: typedText("Your review", {
    max: MAX_REVIEW_CHARACTERS,
    multiline: true,
  }).default(""),
  tags: queryList(
    z.enum(Object.keys(DINER_TAGS), { error: "Choose tags from the list." }),
  ),
});

export const reviewContent = z.object({
  id: z.uuid(),
  venueId: z.string(),
  food: z.int(),
  service: z.int(),
  value: z.int(),
  text: z.string(),
  tags: z.array(z.string()),
});

/** A review as its author sees it. */
export const ownReview = reviewContent.extend({
  userId: z.guid(),
  venueName: z.string(),
  status: z.enum(["pending", "verified", "rejected"]),
  withModerators: z.boolean(),
  takesBetterPhoto: z.boolean(),
  rejectReason: z.string().nullable(),
  hiddenReason: z.string().nullable(),
  receiptDate: z.iso.date().nullable(),
  createdAt: z.iso.datetime(),
});

export const ownReviewsPage = z.object({
  reviews: z.array(ownReview),
  next: z.string().nullable(),
});

/** Where a diner stands with one venue: their latest review, and the day their wait ends if they must wait. */
export const reviewStanding = z.object({
  review: ownReview.nullable(),
  nextReviewOn: z.iso.date().nullable(),
});

export const venueReviewsPage = z.object({
  reviews: z.array(
    reviewContent.extend({
      authorName: z.string(),
      visitedIn: z.string().regex(/^\d{4}-\d{2}$/),
      mine: z.boolean(),
    }),
  ),
  averages: z
    .object({ food: z.number(), service: z.number(), value: z.number() })
    .nullable(),
  next: z.string().nullable(),
});
