import * as z from "zod";
import { typedText } from "../input.js";

// Pasted addresses bring along "Ana <…>", "mailto:" and invisible direction marks.
const tidyAddress = (text) =>
  text
    .replace(/\p{Cf}/gu, "")
    .trim()
    .replace(/^[^<>@]*<([^<>]*)>$/, "$1")
    .toLowerCase()
    .replace(/^mailto:/, "");

export const email = z
  .string({ error: "Enter an e-mail address, such as name@example.com." })
  .max(254)
  .overwrite(tidyAddress)
  .regex(z.regexes.html5Email)
  .regex(/@.+\.[^.]{2,}$/);

const displayName = typedText("Your name", { min: 1, max: 40 })
  .refine((name) => /[\p{L}\p{N}\p{S}]/u.test(name), {
    error: "Your name needs at least one letter.",
  })
  .refine((name) => !name.includes("@"), {
    error: "Other diners see this name, so leave out addresses with an @.",
  });

export const emailInput = z.object({ email });

export const profileInput = z.object({ displayName });

export const user = z.object({
  id: z.uuid(),
  email: z.string(),
  displayName: z.string().nullable(),
  role: z.enum(["diner", "staff", "editor"]),
  staffBusinessId: z.uuid().nullable(),
  memberAlerts: z.boolean(),
  createdAt: z.coerce.date(),
});

/** What other people see. Until a name is chosen, it is never a part of the address. */
export const publicName = (chosenName) => chosenName ?? "A diner";
