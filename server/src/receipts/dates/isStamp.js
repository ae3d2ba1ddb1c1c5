import { isPriced } from "../print.js";

const DEADLINE =
  /valid|expir|\bexp\b|until|(?<!drive.?)thr(u|ough)|before|redeem|coupon|voucher|\boffer|\bends\b|use ?by|\bdue\b|booked|haltbar|gultig|gutschein|\bbis\b|valable|jusqu|hasta|caduca|scade|geldig|giltig|voimassa|gecerli|wazne/;
const NUMBER_LABEL = /(\bv|version|software|code)\W*$/;
const DATE_LABEL = /^\W*(dat(e|a|o|um)|fecha|tarih|pvm)\W*$/;
const WORD = /\p{L}{3}/u;
const TIME = /\d: ?[0-5]\d/;
// An event begins on the hour or the half hour.
const EXACT_TIME = /\d: ?(?![03]0(?!:))[0-5]\d/;

/** "Valid until" stands before its date, or on the line above when the date begins a line. */
const isDeadline = (before, lineAbove = "") =>
  DEADLINE.test(before) ||
  (before.trim() === "" && DEADLINE.test(lineAbove.replace(/.*\d/, "")));

/** Whether the date between `before` and `after` on a row says when the receipt was printed. */
export const isStamp = (lines, { row, before, after }) => {
  if (isDeadline(before, lines[row - 1]) || NUMBER_LABEL.test(before))
    return false;
  if (!lines.slice(0, row).some(isPriced)) return true;

  // Below the prices stand offers and notices, in more words than we could list.
  const beside = `${before} ${after}`;
  return (
    DATE_LABEL.test(before) ||
    EXACT_TIME.test(beside) ||
    (!WORD.test(beside) && TIME.test(`${beside} ${lines[row + 1] ?? ""}`))
  );
};
