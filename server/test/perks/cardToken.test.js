import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { issueCardToken, readCardToken } from "../../src/perks/cardToken.js";

fc.configureGlobal({ seed: 7 });

const settings = { JWT_SECRET: "ours" };
const cards = fc
  .tuple(
    fc.uuid(),
    fc.date({
      min: new Date(0),
      max: new Date("3000-01-01"),
      noInvalidDate: true,
    }),
  )
  .map(([userId, at]) => ({
    userId,
    at,
    token: issueCardToken({ settings, now: () => at }, userId),
  }));

test("a token gives back its member and its time, to our secret only", () =>
  fc.assert(
    fc.property(cards, ({ userId, at, token }) => {
      const read = readCardToken({ settings }, token);
      assert.equal(read.userId, userId.replaceAll("-", ""));
      assert.deepEqual(read.issuedAt, at);
      assert.equal(
        readCardToken({ settings: { JWT_SECRET: "theirs" } }, token),
        null,
      );
    }),
  ));

test("no other spelling of a token passes", () =>
  fc.assert(
    fc.property(cards, fc.string({ maxLength: 2 }), ({ token }, typed) => {
      for (let at = 0; at <= token.length; at += 1) {
        const changed = token.slice(0, at) + typed + token.slice(at + 1);
        if (changed !== token)
          assert.equal(readCardToken({ settings }, changed), null);
      }
    }),
  ));
