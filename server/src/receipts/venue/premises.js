import { amountsIn, digitsOf, plain, skeleton } from "../print.js";
import { parseAddress, printsAnAddress } from "./streets.js";

// The end of a phone number is the same with or without its country and area codes.
const PHONE_DIGITS = 7;

/** A postcode may have run into it. */
const hasHouseNumber = (line, number) =>
  new RegExp(`(?<!\\d)${number}(\\d{5})?(?!\\d)`).test(line);

/** Which of a place's street, door and phone are printed, each with its value. */
const findMarks = (place, lines) => {
  const { keys, number } = parseAddress(place.address);
  const phone = digitsOf(place.phone?.split(";")[0] ?? "").slice(-PHONE_DIGITS);
  const onStreet = lines.filter((line) =>
    keys.some((key) => skeleton(line).includes(key)),
  );

  const marks = new Map();
  if (onStreet.length > 0) marks.set("street", keys[0]);
  if (number && onStreet.some((line) => hasHouseNumber(line, number)))
    marks.set("door", `${keys[0]} ${number}`);
  if (
    phone.length === PHONE_DIGITS &&
    lines.some((line) => digitsOf(line).includes(phone))
  )
    marks.set("phone", phone);
  return marks;
};

/**
 * `atTheDoor`: the receipt prints the venue's own house or phone number.
 * `maybeElsewhere`: it prints another address, or nothing tells this branch from the others.
 */
export const matchPremises = (venue, lines) => {
  const unpriced = lines
    .filter((line) => amountsIn(line).length === 0)
    .map(plain);
  const own = findMarks(venue, unpriced);

  const fitsAsWell = (branch) => {
    const marks = [...findMarks(branch, unpriced)];
    return (
      marks.length >= own.size ||
      marks.some(([kind, value]) => own.get(kind) !== value)
    );
  };
  const printsAnother =
    own.size === 0 &&
    parseAddress(venue.address).keys.length > 0 &&
    printsAnAddress(lines, venue.name);

  return {
    atTheDoor: own.has("door") || own.has("phone"),
    maybeElsewhere:
      printsAnother || (venue.otherBranches ?? []).some(fitsAsWell),
  };
};
