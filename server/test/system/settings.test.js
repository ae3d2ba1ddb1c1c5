import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { TEST_SETTINGS } from "../../../test/support/server.js";
import { readSettings } from "../../src/settings.js";

const names = Object.keys(
  readSettings({ ...TEST_SETTINGS, DATABASE_URL: "postgresql://ana@/eat" }),
);

for (const file of [".env.example", "docs/settings.md"]) {
  test(`${file} lists every setting`, async () => {
    const text = await readFile(
      new URL(`../../../${file}`, import.meta.url),
      "utf8",
    );
    const words = new Set(text.match(/\w+/g));
    assert.ok(names.includes("MODEL_KEY"), "unset settings count too");
    assert.deepEqual(
      names.filter((name) => !words.has(name)),
      [],
    );
  });
}
