import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays } from "@morselway/rules/venues/clock";
import fc from "fast-check";
import { judge, SEEDED } from "./till.js";

const dated = (stamp, country, submittedOn) => {
  const { receiptDate, holds } = judge({
    stamp: [stamp].flat(),
    venue: { country },
    submittedOn,
  });
  return [receiptDate, ...holds];
};

for (const [printed, country, day] of [
  ["Feb23'19", "US", "2019-02-23"],
  ["10Nov'18", "DE", "2018-11-10"],
  ["Jun 26, 15 04:55", "US", "2015-06-26"],
  ["2019.03.21", "HU", "2019-03-21"],
  ["13 octobre 2023", "BE", "2023-10-13"],
  ["29.02.202420:00", "DE", "2024-02-29"],
  ["20:0029.02.2024", "DE", "2024-02-29"],
  ["Aug08′1907:33PM", "US", "2019-08-08"],
  ["7/18/195:47PM", "US", "2019-07-18"],
  ["Datum：3. März 2027", "DE", "2027-03-03"],
  ["5 de diciembre de 2026", "ES", "2026-12-05"],
  ["14 Dec 2026", "GB", "2026-12-14"],
  ["Table 12 March 3rd, 2027", "US", "2027-03-03"],
  ["9 Mayıs 2027", "TR", "2027-05-09"],
  ["2027年4月3日", "JP", "2027-04-03"],
  ["27-04-03", "SE", "2027-04-03"],
  ["8/31/2019 11:15 AM", "GB", "2019-08-31"],
  ["Drive thru 04/03/2027", "US", "2027-04-03"],
])
  test(`${printed} is read`, () => {
    assert.deepEqual(dated(printed, country, addDays(day, 2)), [day]);
  });

test("the country decides the order of day and month", () => {
  assert.deepEqual(dated("03/04/2027", "FR"), ["2027-04-03"]);
  assert.deepEqual(dated("03/04/2027", "US"), ["2027-03-04", "too_old"]);
});

test("a till that prints AM or PM may put the month first anywhere", () => {
  assert.deepEqual(dated("03/04/2027 7:42 PM", "GB"), [
    "2027-04-03",
    "unclear_date",
  ]);
  assert.deepEqual(dated("04/09/2027 7:42 PM", "GB"), ["2027-04-09"]);
});

test("other numbers are no date", () => {
  for (const line of [
    "Tel 01.45.67.07.27",
    "Tel 01.45.08.04.27",
    "08.04.27.45.01",
    "31.02.2027",
    "Kasse V4.4.27",
    "Sort code 08-04-27",
    "Ref 1108/04/2027",
    "2 Margarita 12.00",
    "2 Mayo 27.50",
    "April 2027",
  ])
    assert.deepEqual(dated(line, "FR"), [null, "no_date"], line);
});

test("a coupon's deadline is not the receipt's date", () => {
  for (const coupon of [
    ["Free coffee! Valid until 03/04/2027"],
    ["Gültig bis 03.04.2027"],
    ["This offer expires on", "03/04/2027"],
  ]) {
    assert.deepEqual(dated(["15/01/2027", ...coupon], "FR"), [
      "2027-01-15",
      "too_old",
    ]);
    assert.deepEqual(dated(coupon, "FR"), [null, "no_date"]);
  }
});

test("an old receipt isn't saved by a recent date in words that we don't know", () => {
  assert.deepEqual(dated(["15/01/2027", "Jazz night 03/04/2027 20:00"], "FR"), [
    "2027-01-15",
    "unclear_date",
  ]);
});

const holdsByFooter = (...footer) => judge({ stamp: [], footer }).holds;

test("with its own date folded away, a receipt takes none from the small print", () => {
  for (const footer of [
    ["Returns accepted up to 03/04/2027"],
    ["Tell us how we did by", "03/04/2027"],
    ["Jazz night 03/04/2027 20:00"],
    ["Etu on käytettävissä 3.4.2027 asti"],
    ["Valid until", "Saturday 3 April 2027"],
  ])
    assert.deepEqual(holdsByFooter(...footer), ["no_date"], footer[0]);
});

test("a till may print its date below the prices", () => {
  for (const footer of [
    ["Datum: 08.04.2027"],
    ["Closed 08/04/2027 19:42"],
    ["Closed 08/04/2027 20:00:17"],
    ["0168 08/04/2027 20:00"],
    ["8 April 2027", "20:00"],
  ])
    assert.deepEqual(holdsByFooter(...footer), [], footer[0]);
});

test("an old date counts against a receipt, also beside a deadline's word", () => {
  assert.deepEqual(
    dated(["Voucher 4471  15/01/2027 19:42", "Jazz night 03/04/2027"], "FR"),
    ["2027-04-03", "unclear_date"],
  );
});

test("a receipt passes from its own day to day 30, however its date is printed", () => {
  const formats = fc.constantFrom(
    ["DE", (y, m, d) => `${d}.${m}.${y}`],
    ["FR", (y, m, d) => `${d}/${m}/${y.slice(2)}`],
    ["US", (y, m, d) => `${Number(m)}/${Number(d)}/${y}`],
    ["US", (y, m, d) => `${m}-${d}-${y.slice(2)}`],
    ["PL", (y, m, d) => `${y}-${m}-${d}`],
  );
  const times = fc.constantFrom("", " 9:05", "20:15", "  12:00:59");
  fc.assert(
    fc.property(
      fc.nat(4000),
      fc.integer({ min: -40, max: 70 }),
      formats,
      times,
      (offset, age, [country, print], time) => {
        const day = addDays("2024-01-01", offset);
        const [read, ...holds] = dated(
          print(...day.split("-")) + time,
          country,
          addDays(day, age),
        );
        assert.equal(read, day);
        assert.equal(holds.length === 0, age >= 0 && age <= 30);
      },
    ),
    SEEDED,
  );
  assert.deepEqual(dated("11.03.2027", "DE"), ["2027-03-11"]);
  assert.deepEqual(dated("10.03.2027", "DE"), ["2027-03-10", "too_old"]);
  assert.deepEqual(dated("11.04.2027", "DE"), ["2027-04-11", "future_date"]);
});
