import { phoneEndingOf } from "../../venues/phone.js";
import { digitsOf, headerOf, isPriced, plain, skeleton } from "../print.js";
import { opensWith } from "./names.js";
import { findAddressLines, parseAddress, postalAreaOf } from "./streets.js";

/** A postcode may have run into it. */
const hasHouseNumber = (line, number) =>
  new RegExp(`(?<!\\d)${number}(\\d{5})?(?!\\d)`).test(line);

/** Which of a place's street, door and phone are printed, each with its value. */
const findMarks = (place, lines) => {
  const { keys, number } = parseAddress(place.address);
  const phone = phoneEndingOf(place);
  const onStreet = lines.filter((line) =>
    keys.some((key) => skeleton(line).includes(key)),
  );

  const marks = new Map();
  if (onStreet.length > 0) marks.set("street", keys[0]);
  if (number && onStreet.some((line) => hasHouseNumber(line, number)))
    marks.set("door", `${keys[0]} ${number}`);
  if (phone && lines.some((line) => digitsOf(line).includes(phone)))
    marks.set("phone", phone);
  return marks;
};

const isInAnotherTown = ({ address }, header) => {
  const own = postalAreaOf(address);
  const printed = header.map(postalAreaOf).filter(Boolean);
  return own && printed.length > 0 && !printed.includes(own);
};

/** Branches share streets, phone lines and a head office in the small print, but not the door in the header. */
const printsAnotherAddress = (venue, lines) => {
  const { keys, number } = parseAddress(venue.address);
  if (keys.length === 0) return false;
  const header = headerOf(lines).map(plain);
  if (findMarks(venue, header).has(number ? "door" : "street"))
    return isInAnotherTown(venue, header);

  const ownParts = venue.address.split(",").map(skeleton);
  return findAddressLines(lines, venue.name).some(
    (line) => !ownParts.includes(skeleton(line)),
  );
};

/**
 * `atTheDoor`: the receipt prints the venue's own house or phone number.
 * `maybeElsewhere`: it prints another address, or nothing tells the venue from its branches, or from
 * a neighbour whose name it opens with.
 */
export const matchPremises = (venue, lines) => {
  const unpriced = lines.filter((line) => !isPriced(line)).map(plain);
  const own = findMarks(venue, unpriced);

  const fitsAsWell = (branch) => {
    const marks = [...findMarks(branch, unpriced)];
    return (
      marks.length >= own.size ||
      marks.some(([kind, value]) => own.get(kind) !== value)
    );
  };

  const { otherBranches = [], neighbours = [] } = venue;
  const isFirstLine = opensWith(lines);
  const rivals = [
    ...otherBranches,
    ...neighbours.filter(({ name }) => isFirstLine(name)),
  ];

  return {
    atTheDoor: own.has("door") || own.has("phone"),
    maybeElsewhere:
      printsAnotherAddress(venue, lines) || rivals.some(fitsAsWell),
  };
};
