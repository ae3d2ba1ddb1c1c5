import {
  amountsIn,
  digitsOf,
  headerOf,
  plain,
  skeleton,
  wordsOf,
} from "../print.js";
import { STREET_TYPES } from "./vocabulary.js";

// The end of a phone number is the same with or without its country and area codes.
const PHONE_DIGITS = 7;
const SHORTEST_STREET = 4;

const HOUSE_NUMBER = /^\d{1,5}[a-z]?$/;
const JOINED_STREET =
  /(street|road|avenue|stra(ss|b)e|str|platz|gasse|weg|allee|graben|markt|straat|gracht|gatan|vagen|gade|katu|tie)\d*$/;

const isStreetType = (word) => STREET_TYPES.includes(skeleton(word));

/** "12 Mill Road" must match "12 Mill Rd", so the kind of street counts by its first letter. */
const streetPattern = (words) => {
  const own = words.slice(words.findIndex((word) => !isStreetType(word)));
  const shortened = own.map((word) =>
    isStreetType(word)
      ? `${skeleton(word[0])}\\D{0,8}?`
      : skeleton(word).replace(/strasse$/, "str\\D{0,4}?"),
  );
  return own.join("").length < SHORTEST_STREET ? null : shortened.join("");
};

/** The things by which a receipt can point at one branch: its street, its door and its phone. */
const marksOf = ({ address, phone }) => {
  const parts = (address ?? "").split(",").map(wordsOf);
  const isName = (word) => !HOUSE_NUMBER.test(word) && word !== "no";
  const streetPart = parts.find((words) => words.some(isName)) ?? [];
  const street = streetPattern(streetPart.filter(isName));
  const number = [streetPart, ...parts.filter((words) => words.length === 1)]
    .flat()
    .find((word) => HOUSE_NUMBER.test(word));
  const digits = digitsOf(phone?.split(";")[0] ?? "");
  return {
    street,
    door: street && number ? `${street} ${digitsOf(number)}` : null,
    phone: digits.length >= PHONE_DIGITS ? digits.slice(-PHONE_DIGITS) : null,
  };
};

const PRINTS = {
  street: (line, street) => new RegExp(street).test(skeleton(line)),
  door: (line, door) => {
    const [street, number] = door.split(" ");
    return PRINTS.street(line, street) && line.split(/\D+/).includes(number);
  },
  phone: (line, phone) => digitsOf(line).includes(phone),
};

const printsAStreet = (lines) =>
  headerOf(lines).some(
    (line) =>
      /\d/.test(line) &&
      wordsOf(line.replace(/\d+/g, " ")).some(
        (word) => isStreetType(word) || JOINED_STREET.test(word),
      ),
  );

/**
 * `atTheDoor`: the receipt prints the venue's own house or phone number.
 * `maybeElsewhere`: it points at another address, or nothing tells this branch from the others.
 */
export const matchPremises = (venue, lines) => {
  const unpriced = lines
    .filter((line) => amountsIn(line).length === 0)
    .map(plain);
  const printedMarks = (place) =>
    Object.entries(marksOf(place)).filter(
      ([kind, mark]) =>
        mark && unpriced.some((line) => PRINTS[kind](line, mark)),
    );

  const own = new Map(printedMarks(venue));
  const fitsAsWell = (branch) => {
    const marks = printedMarks(branch);
    return (
      marks.length >= own.size ||
      marks.some(([kind, mark]) => own.get(kind) !== mark)
    );
  };
  const anotherStreet =
    Boolean(marksOf(venue).street) &&
    !own.has("street") &&
    printsAStreet(lines);

  return {
    atTheDoor: own.has("door") || own.has("phone"),
    maybeElsewhere:
      (anotherStreet && !own.has("phone")) ||
      (venue.otherBranches ?? []).some(fitsAsWell),
  };
};
