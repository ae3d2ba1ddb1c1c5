import { mean } from "@morselway/rules/numbers";
import { PRICE_LEVELS } from "@morselway/rules/venues/vocabulary";

const SUBJECT = ["cuisines", "kinds", "dishes", "names"];
const CONDITIONS = ["diet", "setting", "atmosphere", "budget"];
const MIDDLE_PRICE = 2.5;

const relativeBudget = (cues, earlier) => {
  const shownPrices =
    earlier?.venues.flatMap(({ priceLevel }) => priceLevel ?? []) ?? [];
  const price =
    mean(shownPrices) ?? mean(earlier?.wishes.budget ?? []) ?? MIDDLE_PRICE;
  if (cues.includes("cheaper"))
    return PRICE_LEVELS.filter(
      (level) => level < price || level === PRICE_LEVELS[0],
    );
  if (cues.includes("dearer"))
    return PRICE_LEVELS.filter(
      (level) => level > price || level === PRICE_LEVELS.at(-1),
    );
  return null;
};

const inherit = (asked, earlier) => {
  const keep = (groups) =>
    Object.fromEntries(
      groups
        .filter((group) => asked[group].length === 0)
        .map((group) => [
          group,
          earlier[group].filter((id) => !asked.avoid.includes(id)),
        ]),
    );
  const wanted = [...SUBJECT, ...CONDITIONS].flatMap((group) => asked[group]);
  const changesSubject = asked.cuisines.length > 0 || asked.kinds.length > 0;

  // Nobody stops being vegan between two questions.
  if (changesSubject && !asked.cues.includes("followUp")) return keep(["diet"]);
  return {
    ...keep(changesSubject ? CONDITIONS : [...SUBJECT, ...CONDITIONS]),
    avoid: [
      ...new Set([
        ...asked.avoid,
        ...earlier.avoid.filter((id) => !wanted.includes(id)),
      ]),
    ],
    cues: [
      ...new Set([
        ...asked.cues,
        ...earlier.cues.filter((cue) => cue === "openNow"),
      ]),
    ],
    isFollowUp: true,
  };
};

/** A question's wishes in the light of the last reply, `earlier`: `{wishes, venues}` or null. */
export const followUp = (asked, earlier) => {
  const continues = earlier && !asked.cues.includes("afresh");
  const wishes = {
    ...asked,
    isFollowUp: false,
    ...(continues && inherit(asked, earlier.wishes)),
  };
  const wantsOthers = continues && asked.cues.includes("others");
  return {
    ...wishes,
    budget: relativeBudget(asked.cues, earlier) ?? wishes.budget,
    shown: wantsOthers
      ? [...earlier.wishes.shown, ...earlier.venues.map(({ id }) => id)]
      : [],
  };
};
