import { judgeReceipt } from "../../src/receipts/judge.js";

export const SEEDED = { seed: 20270410, numRuns: 200 };

/** Judges a receipt that passes until a test changes one of its parts. */
export const judge = ({
  header = ["Casa Verde"],
  stamp = ["2027-04-08 19:42"],
  items = ["Cappuccino  3.60", "Total  3.60"],
  footer = [],
  venue,
  submittedOn = "2027-04-10",
}) =>
  judgeReceipt({
    reading: { lines: [...header, ...stamp, ...items, ...footer] },
    venue: { name: "Casa Verde", country: "FR", ...venue },
    submittedOn,
  });
