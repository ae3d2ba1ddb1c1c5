import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import * as z from "zod";
import { distanceMeters } from "../src/geo.js";
import {
  fieldErrors,
  positionQuery,
  queryList,
  typedText,
} from "../src/input.js";

const title = typedText("The title", { min: 3, max: 60 });

test("pasted text gives the same result as clean text", () => {
  assert.equal(title.parse("\u00a0 Cafe\u0301\0 \r\n crawl\t"), "Café crawl");
});

test("several lines keep their breaks", () => {
  const text = typedText("The text", { max: 20, multiline: true });
  assert.equal(text.parse("one\r\n\r\ntwo "), "one\n\ntwo");
});

test("a message names the limit", () => {
  assert.deepEqual(fieldErrors(z.object({ title }), { title: " a  " }), {
    title: "The title needs at least 3 characters.",
  });
  assert.equal(
    fieldErrors(z.object({ title }), { title: "🍜".repeat(60) }),
    null,
  );
});

test("whatever is typed, PostgreSQL can store the result", () => {
  const anyCodeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
  const text = typedText("The text", { max: 200 });
  fc.assert(
    fc.property(fc.string({ unit: anyCodeUnit }), (typed) => {
      const clean = text.parse(typed);
      return clean.isWellFormed() && !clean.includes("\0");
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("an empty coordinate is missing, not the equator", () => {
  assert.match(
    fieldErrors(positionQuery, { lat: "", lng: "6" }).lat,
    /latitude/,
  );
});

test("a list tolerates spaces and stray commas", () => {
  assert.deepEqual(queryList(z.string()).parse("thai, sushi,"), [
    "thai",
    "sushi",
  ]);
});

test("distance crosses the antimeridian the short way", () => {
  const meters = distanceMeters(
    { lat: 0, lng: 179.999 },
    { lat: 0, lng: -179.999 },
  );
  assert.equal(Math.round(meters), 222);
});
