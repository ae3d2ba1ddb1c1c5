import { randomInt } from "node:crypto";
import { html } from "@morselway/server/http/markup";
import sharp from "sharp";

const WIDTH = 720;
const MARGIN = 48;
const LINE_HEIGHT = 46;
const FONT_SIZE = 26;
const LETTER_WIDTH = 0.62;

const DISHES = [
  "Soup of the day",
  "House salad",
  "Flatbread",
  "Dumplings",
  "Lemon tart",
  "Iced tea",
  "Flat white",
];

const twoDigits = (number) => String(number).padStart(2, "0");

const anyTime = () => `${randomInt(10, 23)}:${twoDigits(randomInt(60))}`;

const anyOrder = () => {
  const first = randomInt(DISHES.length - 2);
  return DISHES.slice(first, first + 3).map((name) => ({
    name,
    price: randomInt(30, 190) / 10,
  }));
};

const printDate = (date, country) => {
  const [year, month, day] = date.split("-");
  return country === "US"
    ? `${month}/${day}/${year}`
    : `${day}.${month}.${year}`;
};

const centred =
  (text, largest = FONT_SIZE) =>
  (y) => {
    const size = Math.min(
      largest,
      (WIDTH - 2 * MARGIN) / (text.length * LETTER_WIDTH),
    );
    return html`<text
      x="${WIDTH / 2}"
      y="${y}"
      font-size="${size}"
      text-anchor="middle"
      >${text}</text
    >`;
  };

const columns = (left, right) => (y) =>
  html`<text x="${MARGIN}" y="${y}">${left}</text
    ><text x="${WIDTH - MARGIN}" y="${y}" text-anchor="end">${right}</text>`;

const rule = (y) =>
  html`<path d="M${MARGIN} ${y - 10}H${WIDTH - MARGIN}" stroke="#999" />`;

/**
 * A till receipt from `venue` on `date` (YYYY-MM-DD), as a JPEG. Each call gives another
 * receipt, unless `time` ("19:05"), `number` and `items` ([{name, price}]) are given.
 */
export const drawReceipt = ({
  venue,
  date,
  time = anyTime(),
  number = randomInt(10_000, 100_000),
  items = anyOrder(),
  footer = "Thank you for your visit",
}) => {
  const total = items.reduce((sum, { price }) => sum + price, 0);
  const details = [
    venue.address,
    venue.phone && `Tel ${venue.phone}`,
    venue.taxNumber && `VAT No ${venue.taxNumber}`,
  ];
  const rows = [
    centred(venue.name, 40),
    ...details.filter(Boolean).map((text) => centred(text)),
    rule,
    columns(`Receipt ${number}`, `${printDate(date, venue.country)} ${time}`),
    rule,
    ...items.map(({ name, price }) => columns(name, price.toFixed(2))),
    rule,
    columns("TOTAL", total.toFixed(2)),
    rule,
    centred(footer),
  ];
  const picture = html`<svg
    xmlns="http://www.w3.org/2000/svg"
    width="${WIDTH}"
    height="${(rows.length + 3) * LINE_HEIGHT}"
    font-family="DejaVu Sans Mono, Menlo, Consolas, monospace"
    font-size="${FONT_SIZE}"
    fill="#222"
  >
    <rect width="100%" height="100%" fill="#fbfaf6" />
    ${rows.map((row, index) => row((index + 2) * LINE_HEIGHT))}
  </svg>`;

  return sharp(Buffer.from(String(picture)))
    .jpeg({ quality: 90 })
    .toBuffer();
};
