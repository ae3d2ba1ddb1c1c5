import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { codeInput } from "../src/accounts/signIn.js";
import { email, profileInput } from "../src/accounts/user.js";

test("an address is the same however it is pasted", () => {
  for (const typed of [
    " Ana@Example.com ",
    "Ana Lima <ana@example.com>",
    "mailto:ana@example.com",
    "\u202aana@example.com\u202c\u00a0\n",
  ]) {
    assert.equal(email.parse(typed), "ana@example.com");
  }
});

test("anything but one whole address is refused with an example", () => {
  for (const typed of [
    "",
    "ana",
    "ana@example",
    "a@b.co,c@d.co",
    "a@b.co\r\nBcc: c@d.co",
    "a\0@b.co",
    `${"a".repeat(300)}@b.co`,
    7,
  ]) {
    assert.match(
      email.safeParse(typed).error.issues[0].message,
      /name@example\.com/,
    );
  }
});

test("tidying an address twice changes nothing more", () => {
  fc.assert(
    fc.property(fc.mixedCase(fc.emailAddress()), (typed) => {
      assert.equal(email.parse(email.parse(` ${typed} `)), typed.toLowerCase());
    }),
    { seed: 4 },
  );
});

test("a code keeps its digits through spaces and dashes", () => {
  const typedDigit = fc.tuple(
    fc.nat(9),
    fc.constantFrom("", " ", "-", "\u00a0", "\u200b", "."),
  );
  fc.assert(
    fc.property(
      fc.array(typedDigit, { minLength: 6, maxLength: 6 }),
      (typed) => {
        const { code } = codeInput.parse({
          email: "a@b.co",
          code: typed.flat().join(""),
        });
        assert.equal(code, typed.map(([digit]) => digit).join(""));
      },
    ),
    { seed: 4 },
  );
});

test("a display name is visible, short and no address", () => {
  const passes = (displayName) =>
    profileInput.safeParse({ displayName }).success;
  assert.deepEqual(["Nora K.", "李", "🍜"].map(passes), [true, true, true]);
  assert.deepEqual(
    [" ", "\u200b", "ana@example.com", "a".repeat(41)].filter(passes),
    [],
  );
});
