import { fold, spellings } from "@morselway/rules/fold";
import { distance as editDistance } from "fastest-levenshtein";

const JOINING_WORDS = new Set(
  "the and und et y e le la les el il der die das de gmbh ltd oy".split(" "),
);

const KIND_WORDS = new Set(
  `restaurant ristorante restaurante ravintola restoran gaststatte gaststaette gasthaus cafe caffe
  coffee kahvila bar baari pub bistro brasserie pizzeria trattoria osteria taverna imbiss grill
  eiscafe gelateria bakery backerei baeckerei kitchen`.split(/\s+/),
);

const LETTERS_PER_SLIP = 8;
const SHORTEST_TELLING_NAME = 4;

export const LIKENESS = { none: 0, partial: 1, sameButForKind: 2, same: 3 };

const readName = (spelling) => {
  const words = (spelling.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).filter(
    (word) => !JOINING_WORDS.has(word),
  );
  const own = words.filter((word) => !KIND_WORDS.has(word));
  return {
    whole: words.join("") || spelling,
    own,
    core: own.join(""),
    kinds: words.filter((word) => KIND_WORDS.has(word)),
    digits: spelling.replace(/\D/g, ""),
  };
};

/** The word that every branch's name is likeliest to hold: "anchor" for "The Old Anchor Restaurant". */
export const tellingWordOf = (name) =>
  readName(fold(name)).own.sort((a, b) => b.length - a.length)[0] ?? name;

const oneHoldsTheOther = (a, b) =>
  a.every((word) => b.includes(word)) || b.every((word) => a.includes(word));

const compare = (a, b) => {
  if (a.whole === b.whole) return LIKENESS.same;
  const length = Math.min(a.core.length, b.core.length);
  if (length > 0 && a.core === b.core) {
    // "Café Mira" and "Bar Mira" may be neighbours with one owner.
    return oneHoldsTheOther(a.kinds, b.kinds)
      ? LIKENESS.sameButForKind
      : LIKENESS.partial;
  }
  if (length < SHORTEST_TELLING_NAME || a.digits !== b.digits)
    return LIKENESS.none;
  const isMisspelt = editDistance(a.core, b.core) <= length / LETTERS_PER_SLIP;
  return isMisspelt || oneHoldsTheOther(a.own, b.own)
    ? LIKENESS.partial
    : LIKENESS.none;
};

/** How alike two venue names are, as one of LIKENESS. */
export const nameLikeness = (one, other) =>
  Math.max(
    ...spellings(one).flatMap((a) =>
      spellings(other).map((b) => compare(readName(a), readName(b))),
    ),
  );
