import * as z from "zod";
import { typedText } from "../input.js";
import { venueCorrection } from "../venues/editing.js";
import { reviewContent } from "./schemas.js";

/** The author reads it. */
export const decisionReason = typedText("The reason", { min: 3, max: 300 });

export const heldReceipt = z.object({
  id: z.uuid(),
  receiptPath: z.string(),
  submittedAt: z.iso.datetime(),
  submittedOn: z.iso.date(),
  holds: z.array(z.object({ id: z.string(), text: z.string() })),
  lines: z.array(z.string()),
  receiptDate: z.iso.date().nullable(),
  printedName: z.string().nullable(),
  printedTaxNumber: z.string().nullable(),
  review: reviewContent.extend({
    authorName: z.string(),
    status: z.enum(["pending", "verified", "rejected"]),
    mine: z.boolean(),
  }),
  venue: z.object({
    id: z.string(),
    name: z.string(),
    address: z.string().nullable(),
    taxNumber: z.string().nullable(),
    receiptNames: z.array(z.string()),
  }),
});

export const heldReceiptsPage = z.object({
  receipts: z.array(heldReceipt),
  next: z.string().nullable(),
});

export const receiptDecision = z.discriminatedUnion(
  "action",
  [
    z.object({
      action: z.literal("verify"),
      receiptName: venueCorrection.shape.receiptNames
        .unwrap()
        .element.optional(),
      taxNumber: venueCorrection.shape.taxNumber
        .unwrap()
        .min(1, "Type the tax number.")
        .optional(),
    }),
    z.object({ action: z.literal("reject"), reason: decisionReason }),
  ],
  { error: "Choose to verify or reject the review." },
);

export const deskCounts = z.object({ receipts: z.int(), reports: z.int() });
