import fc from "fast-check";
import { writeCursor } from "../../src/database/cursor.js";

const UUID = "5f0c2a1e-7b1d-4c52-9a3e-0d6f1b2c3d4e";

const sample = (arbitrary, numRuns) =>
  fc.sample(arbitrary, { seed: 2027, numRuns });

const NUMBERS = [
  0,
  -1,
  0.5,
  90,
  -180,
  5e-324,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e308,
];
const DATES = [
  "2027-01-01T00:00:00.000Z",
  "0000-01-01T00:00:00Z",
  "9999-12-31T23:59:59Z",
  "0000-01-01",
  "9999-12-31",
  "2027-02-30",
];

/** For a query string or a path. */
export const BAD_TEXTS = [
  "",
  " ",
  "\0",
  "a\0bc",
  "%",
  "\\",
  "'; --",
  "{}",
  "__proto__",
  "constructor",
  "NaN",
  "x".repeat(5000),
  UUID,
  ...NUMBERS.map(String),
  ...DATES,
  ...sample(fc.string({ unit: "grapheme" }), 2),
];

/** For a JSON body. */
export const BAD_VALUES = [
  undefined,
  null,
  true,
  [],
  {},
  [null],
  [[]],
  "ab\ud800",
  ...NUMBERS,
  ...BAD_TEXTS.filter((text) => !Number(text)),
  ...sample(fc.jsonValue(), 2),
];

const keyPart = fc.constantFrom(null, "\0", UUID, ...NUMBERS, ...DATES);

export const BAD_CURSORS = [
  ...sample(fc.array(keyPart, { minLength: 1, maxLength: 3 }), 40),
  ...NUMBERS.flatMap((number) => [
    number,
    [number, UUID],
    [number, number],
    [number, number, number],
    [0, number, 0],
  ]),
  ...DATES.map((date) => [date, UUID]),
].map(writeCursor);

/** Whole bodies, each `[content type, bytes]`. */
export const BAD_BODIES = [
  ...[
    "",
    "{",
    "null",
    "7",
    '{"__proto__": {"role": "editor"}}',
    "[".repeat(20_000) + "]".repeat(20_000),
    `"${"x".repeat(1_000_000)}"`,
  ].map((text) => ["application/json", text]),
  ["text/plain", "hello"],
  ["application/x-www-form-urlencoded", "state=%00&code=%"],
  ["multipart/form-data", "no boundary"],
  [
    "multipart/form-data; boundary=b",
    '--b\r\nContent-Disposition: form-data; name="receipt"; filename="a.jpg"\r\n\r\ncut o',
  ],
];

/** Copies of `value` in which one field, at any depth, is replaced by each of `replacements`. */
export const withOneReplaced = (value, replacements) => {
  if (value === null || typeof value !== "object") return [];
  const keys = Array.isArray(value) ? [0] : Object.keys(value);
  return keys.flatMap((key) =>
    [...replacements, ...withOneReplaced(value[key], replacements)].map(
      (replacement) =>
        Object.assign(structuredClone(value), { [key]: replacement }),
    ),
  );
};
