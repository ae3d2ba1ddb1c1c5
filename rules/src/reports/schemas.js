import * as z from "zod";
import { typedText } from "../input.js";
import { decisionReason } from "../reviews/desk.js";
import { reviewContent } from "../reviews/schemas.js";

export const REPORT_REASONS = {
  offensive: "Offensive or hateful",
  spam: "Spam or advertising",
  misleading: "Untrue or misleading",
  private: "Shares private details",
  other: "Something else",
};

const subjectIds = z.object({
  reviewId: z.uuid().optional(),
  routeId: z.uuid().optional(),
});

const aboutOneSubject = (schema) =>
  schema.refine(({ reviewId, routeId }) => !reviewId !== !routeId, {
    error: "Name one review or one route.",
  });

export const newReport = aboutOneSubject(
  subjectIds.extend({
    reason: z.enum(Object.keys(REPORT_REASONS), { error: "Choose a reason." }),
    note: typedText("The note", { max: 500, multiline: true }).default(""),
  }),
);

export const newBlock = aboutOneSubject(subjectIds);

export const block = z.object({ id: z.uuid(), authorName: z.string() });

export const blockList = z.object({ blocks: z.array(block) });

/** One reported review or route, with everything said about it. `id` is its oldest report's. */
const reportedSubject = z.object({
  id: z.uuid(),
  createdAt: z.iso.datetime(),
  authorName: z.string(),
  mine: z.boolean(),
  review: reviewContent.extend({ venueName: z.string() }).nullable(),
  route: z
    .object({ id: z.uuid(), title: z.string(), district: z.string() })
    .nullable(),
  complaints: z.array(
    z.object({ reason: z.enum(Object.keys(REPORT_REASONS)), note: z.string() }),
  ),
});

export const reportsPage = z.object({
  reports: z.array(reportedSubject),
  next: z.string().nullable(),
});

export const reportDecision = z.discriminatedUnion(
  "action",
  [
    z.object({ action: z.enum(["dismiss", "withdraw"]) }),
    z.object({ action: z.enum(["hide", "revoke"]), reason: decisionReason }),
  ],
  { error: "Choose what to do about the report." },
);
