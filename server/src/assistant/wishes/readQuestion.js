import { wordsIn } from "@morselway/rules/fold";
import { termsIn } from "./lexicon.js";

// "I don't really feel like any pizza."
const REACH_OF_NOT = 5;
const SHORTEST_NAME = 4;

const GROUPS = [
  "cuisines",
  "kinds",
  "dishes",
  "names",
  "diet",
  "setting",
  "atmosphere",
  "budget",
  "avoid",
  "cues",
];

const wishedIds = ({ cues, ...groups } = {}) => Object.values(groups).flat();

const affirm = ({ text, asks }) => {
  if (!asks) return text.length >= SHORTEST_NAME ? { names: [text] } : {};
  return asks.cuisines ? { ...asks, dishes: [text] } : asks;
};

const readClause = (clause) => {
  const terms = termsIn(wordsIn(clause));
  let negatedUntil = -1;
  return terms.map((term, index) => {
    if (term.asks?.cues?.includes("not")) {
      negatedUntil = index + REACH_OF_NOT;
      return {};
    }
    if (term.text === "but") negatedUntil = -1;
    if (index > negatedUntil) return affirm(term);

    const avoid = wishedIds(term.asks);
    if (avoid.length === 0 && !term.negated) return term.asks ?? {};
    const goesOn = ["or", "nor"].includes(terms[index + 1]?.text);
    negatedUntil = goesOn ? index + REACH_OF_NOT : -1;
    return term.negated ?? { avoid };
  });
};

/**
 * What a question asks for, as a list for each group. `dishes` are its own words for food, and
 * `names` the words we don't know: either may be in a venue's name.
 */
export const readQuestion = (text) => {
  const parts = text.split(/[.,;:!?\n]/).flatMap(readClause);
  return Object.fromEntries(
    GROUPS.map((group) => [
      group,
      [...new Set(parts.flatMap((part) => part[group] ?? []))],
    ]),
  );
};
