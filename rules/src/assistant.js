import * as z from "zod";
import { position, typedText } from "./input.js";
import { venue, venueId } from "./venues/schemas.js";

export const MAX_SUGGESTIONS = 5;

export const KEPT_MESSAGES = 20;

/** The most that a server may be set to wait for its model. The app waits a little longer. */
export const LONGEST_ANSWER_SECONDS = 55;

export const questionInput = position.extend({
  text: typedText("Your question", { min: 1, max: 500, multiline: true }),
});

export const chatMessage = z.object({
  id: z.string(),
  role: z.enum(["user", "assistant"]),
  text: z.string(),
  venueIds: z.array(venueId),
  venues: z.array(venue.extend({ reason: z.string() })).max(MAX_SUGGESTIONS),
  at: z.iso.datetime(),
});

export const chat = z.object({ messages: z.array(chatMessage) });
