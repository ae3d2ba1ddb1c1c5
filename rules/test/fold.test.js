import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { fold, spellings } from "../src/fold.js";

test("case, accents and apostrophes make no difference", () => {
  const folded = {
    kadikoy: ["Kadıköy", "KADIKÖY", "KADİKÖY"],
    "linas deli": ["Lina's Deli", " lina’s\u00a0deli ", "Lina´s-Deli"],
    strasse: ["Straße", "STRAẞE"],
    "pho da lat": ["Phở Đà Lạt"],
    "100% ramen": ["１００％ Ｒａｍｅｎ"],
  };
  for (const [expected, texts] of Object.entries(folded))
    for (const text of texts) assert.equal(fold(text), expected);
});

test("an umlaut can be typed in two ways, however it is encoded", () => {
  assert.deepEqual(spellings("Döner".normalize("NFD")), ["doner", "doener"]);
  assert.deepEqual(spellings("Paella"), ["paella"]);
});

test("any text folds alike in either Unicode form, with tidy spaces", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      assert.equal(
        fold(` ${text.normalize("NFD")}\n`),
        fold(text.normalize("NFC")),
      );
      assert.doesNotMatch(fold(text), /^ | $| {2}/);
    }),
    { seed: 1 },
  );
});
