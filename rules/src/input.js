import * as z from "zod";

// Line breaks and tabs are left for the callers below to fold or keep.
const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]|\p{Cs}/gu;

/** Counts as people do for plain emoji: one each, where `length` says two. */
export const countCharacters = (text) => [...text].length;

const tidy = (text, multiline) => {
  const printable = text.normalize("NFC").replace(CONTROL_CHARACTERS, "");
  return (multiline ? printable : printable.replace(/\s+/g, " ")).trim();
};

/** Text that a person typed or pasted. `label` starts each message: "The title". */
export const typedText = (label, { min = 0, max, multiline = false }) =>
  z
    .string({ error: `${label} is missing.` })
    .overwrite((text) => tidy(text, multiline))
    .refine((text) => countCharacters(text) >= min, {
      error:
        min > 1
          ? `${label} needs at least ${min} characters.`
          : `${label} can't be empty.`,
    })
    .refine((text) => countCharacters(text) <= max, {
      error: `${label} can be ${max.toLocaleString("en")} characters at most.`,
    });

/** A number in a query string. An empty value is missing, not zero. */
export const queryNumber = (schema) =>
  z.preprocess((value) => {
    if (typeof value !== "string") return value;
    return value.trim() === "" ? undefined : Number(value);
  }, schema);

/** A comma-separated list in a query string. */
export const queryList = (item) =>
  z.preprocess(
    (value) =>
      typeof value === "string"
        ? value
            .split(",")
            .map((part) => part.trim())
            .filter(Boolean)
        : value,
    z.array(item).max(200).default([]),
  );

const coordinate = (name, limit) =>
  z
    .number({
      error: `The ${name} must be a number from -${limit} to ${limit}.`,
    })
    .min(-limit)
    .max(limit)
    // PostgreSQL's trigonometry underflows on what is all but zero.
    .overwrite((degrees) => (Math.abs(degrees) < 1e-12 ? 0 : degrees));

export const position = z.object({
  lat: coordinate("latitude", 90),
  lng: coordinate("longitude", 180),
});

export const positionQuery = z.object({
  lat: queryNumber(position.shape.lat),
  lng: queryNumber(position.shape.lng),
});

export const pageQuery = z.object({
  limit: queryNumber(
    z
      .int({ error: "The limit must be from 1 to 100." })
      .min(1)
      .max(100)
      .default(20),
  ),
  cursor: z.string().max(1000).optional(),
});

/** The first message for each field of a form, or null when all is well. */
export const fieldErrors = (schema, values) => {
  const { error } = schema.safeParse(values);
  if (!error) return null;
  const lastFirst = [...error.issues].reverse();
  return Object.fromEntries(
    lastFirst.map(({ path, message }) => [path[0], message]),
  );
};
