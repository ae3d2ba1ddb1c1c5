import assert from "node:assert/strict";
import { test } from "node:test";
import { RECEIPT_HOLDS } from "@morselway/rules/receipts";
import fc from "fast-check";
import { judge, SEEDED } from "./till.js";

const holdsAt = (venue, ...header) => judge({ venue, header }).holds;

for (const [name, ...header] of [
  ["Casa Verde", "*** CASAVERDE ***"],
  ["Casa Verde", "Welcome to Casa Verde"],
  ["Casa Verde", "Restaurante Casa Verde S.L."],
  ["Casa Verde", "Casa Verde #130"],
  ["Casa Verde", "Casa Verde Kingsbridge", "4 Mill Road, Kingsbridge"],
  ["The Copper Kettle", "Copper", "Kettle"],
  ["Copper Kettle", "Coppcr Kett1e"],
  ["Harbour Bell", "HarbourBel1017314"],
  ["Döner Köşk", "DOENER KOESK"],
  ["Lina’s Deli", "LINAS DELI"],
  ["Hartley's", "Hartley's Burgers & Fries"],
])
  test(`"${header.join(" / ")}" is ${name}`, () => {
    assert.deepEqual(holdsAt({ name }, ...header), []);
  });

for (const [name, ...header] of [
  ["Total", "Casa Verde", "Total"],
  ["Cappuccino", "Casa Verde", "Cappuccino"],
  ["Bar", "Casa Verde", "BAR"],
  ["Take Away", "TAKE AWAY", "Casa Verde"],
  ["Steak House", "Casa Verde", "Steak House"],
  ["1889", "Casa Verde", "1889"],
  ["Paul", "Casa Verde", "Paul"],
  [
    "Angelina",
    "Casa Verde",
    "4 Mill Road",
    "Kingsbridge",
    "Table 4",
    "Angelina",
  ],
  ["Verde", "Casa Verde"],
  ["Crown", "The Rose and", "Crown"],
  ["Maria", "Casa Verde", "Served by", "Maria"],
  ["Casa Maria", "Casa Mario"],
  ["Golden Dragon", "Golden Dragon Palace"],
  ["Café Paradise", "Paradise Grill"],
  ["Mill Road", "Casa Verde", "4 Mill Road"],
  ["Coca Cola", "Casa Verde", "Bread  2.00", "Coca Cola"],
  ["!!!", "Casa Verde"],
])
  test(`"${header.join(" / ")}" doesn't pass at ${name}`, () => {
    assert.match(
      holdsAt({ name }, ...header).join(),
      /^(weak_name|venue_not_found)$/,
    );
  });

test("a venue named after its town isn't matched by a neighbour's address", () => {
  const venue = { name: "Café Berlin", city: "Berlin" };
  assert.deepEqual(holdsAt(venue, "Casa Verde", "Berlin"), ["weak_name"]);
  assert.deepEqual(holdsAt(venue, "Cafe Berlin"), []);
});

test("a short or loose name counts with the venue's own door or phone", () => {
  const venue = {
    name: "Mira",
    address: "Pontstraße 12, 52062 Aachen",
    phone: "+49 241 4012345",
  };
  assert.deepEqual(holdsAt(venue, "MIRA"), ["weak_name"]);
  assert.deepEqual(holdsAt(venue, "MIRA", "Pontstr. 12"), []);
  assert.deepEqual(holdsAt(venue, "Mira Meze House", "PontstraBe12"), []);
  assert.deepEqual(holdsAt(venue, "MIRA", "Tel 0241/40 123 45"), []);
  assert.deepEqual(holdsAt(venue, "Miramar", "Pontstr. 120"), ["weak_name"]);
  assert.deepEqual(holdsAt(venue, "Casa Verde", "Pontstr. 12"), [
    "venue_not_found",
  ]);
});

test("a tax number stands in for the name, however it is grouped", () => {
  const venue = { taxNumber: "DE265940540" };
  assert.deepEqual(
    holdsAt(venue, "RS Gastro GmbH", "USt-ID DE 265 940 540"),
    [],
  );
  assert.deepEqual(holdsAt(venue, "RS Gastro GmbH", "Ref 12659405401"), [
    "venue_not_found",
  ]);
  assert.deepEqual(holdsAt({ taxNumber: "52062" }, "52062 Aachen"), [
    "venue_not_found",
  ]);
});

test("a chain's receipt that prints another street is held, known branch or not", () => {
  const venue = { address: "4 Mill Road, Kingsbridge", taxNumber: "795871659" };
  for (const otherBranches of [[], [{ address: "88 Harbour Street" }]]) {
    const holdsFor = (street) =>
      holdsAt(
        { ...venue, otherBranches },
        "Casa Verde",
        street,
        "VAT 795871659",
      );
    assert.deepEqual(holdsFor("88 Harbour St"), ["other_branch"]);
    assert.deepEqual(holdsFor("88HARBOURSTREET"), ["other_branch"]);
    assert.deepEqual(holdsFor("4 Mill Rd"), []);
  }
});

for (const [address, printed] of [
  ["889 West 190th Street, Gardena", "889 W. 190th St"],
  ["Münsterplatz 21, 53111 Bonn", "Muensterplatz 21"],
  ["Großkölnstraße 6, Aachen", "GroBkolnstr.6 52062 Aachen"],
  ["Büchel 18, Aachen", "Buchel 18"],
  ["Waverley Mall, 3 Princes Street, Edinburgh", "3 Princes Street"],
  ["21, Jalan Bunga Kantan, Setapak", "NO 21,JLN BUNGA KANTAN"],
])
  test(`"${printed}" is ${address}, and no other branch`, () => {
    assert.deepEqual(holdsAt({ name: "Mira", address }, "Mira", printed), []);
    assert.deepEqual(
      holdsAt({ address: "4 Mill Road" }, "Casa Verde", printed),
      ["other_branch"],
    );
  });

test("an unknown branch is held, though it shares the street, the phone or the head office", () => {
  const venue = {
    address: "14 Mill Road, Kingsbridge",
    phone: "0800 555 0100",
  };
  for (const receipt of [
    { header: ["Casa Verde", "310 Mill Road"] },
    { header: ["Casa Verde", "4 Mill Road"] },
    { header: ["Casa Verde", "Terminal 5", "Heathrow TW6 2GA"] },
    { header: ["Casa Verde", "88 Harbour St", venue.phone] },
    {
      header: ["Casa Verde", "88 Harbour St"],
      footer: ["Registered office: 14 Mill Road"],
    },
  ])
    assert.deepEqual(
      judge({ venue, ...receipt }).holds,
      ["other_branch"],
      receipt.header.join(),
    );
});

test("the same street and number in another town is another branch", () => {
  const holdsIn = (town) =>
    holdsAt(
      { address: "Hauptstraße 5, 52062 Aachen" },
      "Casa Verde",
      "Hauptstr. 5",
      town,
    );
  assert.deepEqual(holdsIn("50667 Köln"), ["other_branch"]);
  assert.deepEqual(holdsIn("52064 Aachen"), []);
});

test("a neighbour in the same building doesn't name the venue by its street or a dish", () => {
  const address = "Belvedereallee 5, 52070 Aachen";
  for (const name of ["Belvedere", "Margherita"])
    assert.deepEqual(
      judge({
        venue: { name, address },
        header: ["Casa Verde", ...address.split(", ")],
        items: ["Pizza Margherita  9,50"],
      }).holds,
      ["venue_not_found"],
      name,
    );
});

test("the only branch needn't print its address", () => {
  assert.deepEqual(
    holdsAt(
      { address: "4 Mill Road" },
      "Casa Verde",
      "Since 1998",
      "Table 12",
      "8 April 2027",
    ),
    [],
  );
});

test("among branches, the receipt must point at this one", () => {
  const phone = "0800 555 0100";
  const venue = {
    address: "4 Mill Road",
    phone,
    otherBranches: [
      { address: "310 Mill Road", phone },
      { address: null, phone: null },
    ],
  };
  assert.deepEqual(holdsAt(venue, "Casa Verde", "4 Mill Road", phone), []);
  for (const line of ["310 Mill Road", phone, "Thank you"])
    assert.deepEqual(
      holdsAt(venue, "Casa Verde", line),
      ["other_branch"],
      line,
    );
});

test("what an editor is offered to save makes the next receipt pass", () => {
  for (const name of ["Timeless Kitchenette Sdn Bhd", "KEBAB HOUSE", "UMI"]) {
    const header = ["*******", name, "GST Reg No: 0000 6771 0976"];
    const { holds, printedName, printedTaxNumber } = judge({ header });
    assert.deepEqual(
      [holds, printedName, printedTaxNumber],
      [["venue_not_found"], name, "0000 6771 0976"],
    );
    assert.deepEqual(holdsAt({ receiptNames: [printedName] }, ...header), []);
    assert.deepEqual(holdsAt({ taxNumber: printedTaxNumber }, ...header), []);
  }
});

test("a saved name that any till prints opens no door", () => {
  assert.deepEqual(
    holdsAt({ receiptNames: ["Customer Copy"] }, "CUSTOMER COPY", "Mira"),
    ["weak_name"],
  );
});

test("a blank photo, or a flyer with a name and a date, is no receipt", () => {
  assert.deepEqual(judge({ header: [], stamp: [], items: [] }).holds, [
    "no_text",
  ]);
  assert.deepEqual(judge({ items: ["Live music"] }).holds, ["no_amount"]);
  assert.deepEqual(judge({ items: ["合計 ¥1,200"] }).holds, []);
});

test("a name below the first price never passes alone", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[d-u]{3,12}( [d-u]{3,12})?$/), (name) => {
      assert.notDeepEqual(judge({ venue: { name }, footer: [name] }).holds, []);
    }),
    SEEDED,
  );
});

test("any text at any venue gets reasons that an editor can read", () => {
  const text = fc.oneof(fc.string(), fc.string({ unit: "binary" }));
  const venues = fc.record({
    name: text,
    address: fc.option(text),
    phone: fc.option(text),
    taxNumber: fc.option(text),
    receiptNames: fc.array(text),
  });
  fc.assert(
    fc.property(venues, fc.array(text), (venue, header) =>
      judge({ venue, header, stamp: [] }).holds.every(
        (hold) => hold in RECEIPT_HOLDS,
      ),
    ),
    SEEDED,
  );
});
