import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  fingerprintReceipt,
  isSameReceipt,
} from "../../src/receipts/fingerprint.js";
import { SEEDED } from "./till.js";

const print = ({
  number = 1041,
  day = "08.04.2027",
  time = "19:42",
  main = 14,
} = {}) => [
  "Casa Verde",
  "Tel 0241 4012345",
  "Open 11:00-22:30",
  `Receipt ${number}`,
  `${day} ${time}`,
  "Lemonade  3.50",
  `Risotto  ${main}.00`,
  `Total  ${main + 3}.50`,
];

const same = (a, b) =>
  isSameReceipt(
    fingerprintReceipt({ lines: a }),
    fingerprintReceipt({ lines: b }),
  );

test("two receipts from one till on one day are different", () => {
  assert.equal(
    same(print(), print({ number: 1077, time: "21:05", main: 18 })),
    false,
  );
});

test("so are the same order later, and a friend's bill in the same minute", () => {
  assert.equal(same(print(), print({ number: 1042, time: "19:43" })), false);
  assert.equal(
    same(print(), print({ number: 1190, day: "09.04.2027" })),
    false,
  );
  assert.equal(same(print(), print({ number: 1042, main: 16 })), false);
});

test("a second photo is the same receipt, with a digit misread, a line lost and spaces dropped", () => {
  const text = print().join("\n");
  const digitPlaces = [...text.matchAll(/\d/g)].map(({ index }) => index);
  fc.assert(
    fc.property(
      fc.constantFrom(...digitPlaces),
      fc.nat(9),
      fc.nat(7),
      fc.boolean(),
      (place, digit, lostRow, cramped) => {
        const again = (text.slice(0, place) + digit + text.slice(place + 1))
          .split("\n")
          .filter((_, row) => row !== lostRow)
          .map((line) => (cramped ? line.replace(" ", "") : line));
        return same(print(), again) && same(again, print());
      },
    ),
    SEEDED,
  );
});

test("photos that show different prices of one receipt are known by its second", () => {
  const lines = print({ time: "19:42:17" });
  const heading = lines.slice(0, -3);
  assert.equal(same(lines.slice(0, -1), [...heading, lines.at(-1)]), true);
  assert.equal(
    same(lines, ["Mira", "Bill 77", "08.04.2027 19:42:17", "Total  9.00"]),
    false,
  );
});

test("two unreadable photos aren't taken for one receipt", () => {
  assert.equal(same([], []), false);
});

test("a fingerprint keeps nothing about who paid", () => {
  const paidBy = (...payer) =>
    fingerprintReceipt({ lines: [...print(), ...payer] });
  assert.deepEqual(
    paidBy("Visa **** 4242", "ANA SILVA"),
    paidBy("Amex XXXXXX1005", "BEN OKAFOR"),
  );
});
