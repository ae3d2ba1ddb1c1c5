import { CUISINES } from "./venues/cuisines.js";
import { KINDS } from "./venues/vocabulary.js";

const COUNTRIES_BY_SIGN = {
  "€": "AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM VA XK",
  "£": "GB GG GI IM JE",
  "¥": "CN JP",
  "₹": "IN",
  "₺": "TR",
  "₩": "KR",
  "฿": "TH",
};

/** Price level 2 is "€€" in Germany, and "$$" where the currency has no sign of one character. */
export const priceSigns = ({ priceLevel, country }) => {
  if (!priceLevel) return null;
  const sign = Object.keys(COUNTRIES_BY_SIGN).find((candidate) =>
    COUNTRIES_BY_SIGN[candidate].includes(country),
  );
  return (sign ?? "$").repeat(priceLevel);
};

export const kindOrCuisine = ({ cuisine, kind }) =>
  cuisine
    .slice(0, 2)
    .map((id) => CUISINES[id])
    .join(", ") || KINDS[kind];

/** "1 place", "1,250 places". */
export const countOf = (count, noun) =>
  `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;

/** What stands with the app's rating, or in its place. */
export const appRatingText = ({ appRating, verifiedCount }) => {
  if (appRating !== null)
    return countOf(verifiedCount, "receipt-verified review");
  return verifiedCount === 0
    ? "No verified reviews"
    : "Not enough verified reviews";
};

/** The same for the outside rating, which always names its source. */
export const externalRatingText = ({
  externalRating,
  externalRatingCount,
  externalSource,
}) => {
  if (externalRating === null) return "No outside rating";
  return `${externalRatingCount?.toLocaleString("en") ?? "Rated"} on ${externalSource}`;
};
