import { MEAL_KINDS } from "@morselway/rules/venues/vocabulary";
import { distinct, withinBudget } from "../venues/choosing.js";
import { findNearby } from "../venues/nearby.js";
import { appeal, isNamed, isUnwanted, wishFit } from "./fit.js";
import { broaderThan, withNarrower } from "./wishes/dishes.js";

const MAX_CANDIDATES = 30;
const MAX_NAME_SEARCHES = 4;
const MAX_NAMESAKES = 5;
const MAX_PAGES = 10;

/** The filters that a question and the preferences call for, the weightiest first. */
const filtersFor = (wishes, preferences) => {
  const { cuisines, diet, kinds, setting, atmosphere, budget, cues } = wishes;
  const unless = (wished, fallback) => (wished.length > 0 ? [] : fallback);
  return [
    ["cuisine", [...withNarrower(cuisines), ...broaderThan(cuisines)]],
    ["cuisine", withNarrower(cuisines)],
    ["tags", diet],
    ["openNow", cues.includes("openNow")],
    ["kinds", kinds],
    ...setting.map((tag) => ["tags", [tag]]),
    ...atmosphere.map((id) => ["atmosphere", [id]]),
    ["budget", budget],
    ["kinds", unless(kinds, cues.includes("meal") && MEAL_KINDS)],
    ["cuisine", unless(cuisines, preferences.cuisines)],
    ["budget", unless(budget, withinBudget(preferences.budget))],
  ].filter(([, value]) => value === true || value.length > 0);
};

/** A page of venues, reading on past those that the diner ruled out. */
const findWanted = async (context, wishes, query) => {
  const wanted = [];
  let cursor;
  for (
    let page = 0;
    page < MAX_PAGES && cursor !== null && wanted.length < MAX_CANDIDATES;
    page += 1
  ) {
    const { venues, next } = await findNearby(context, {
      ...query,
      matchAll: true,
      limit: MAX_CANDIDATES,
      cursor,
    });
    wanted.push(...venues.filter((venue) => !isUnwanted(venue, wishes)));
    cursor = next;
  }
  return wanted;
};

/** Adds one filter at a time, passing over any that would leave nothing, and keeps all it sees. */
const narrowDown = async (search, filters) => {
  let kept = { tags: [] };
  const found = await search(kept);
  for (const [name, value] of filters) {
    const narrower = {
      ...kept,
      [name]: name === "tags" ? [...kept.tags, ...value] : value,
    };
    const venues = await search(narrower);
    if (venues.length > 0) kept = narrower;
    found.push(
      ...(venues.length > 0 ? venues : await search({ [name]: value })),
    );
  }
  for (const sort of ["appRating", "externalRating"])
    found.push(...(await search({ ...kept, sort })));
  return found;
};

const searchNames = async (search, phrases) => {
  const found = [];
  for (const q of phrases.slice(0, MAX_NAME_SEARCHES)) {
    found.push(...(await search({ q })).filter((venue) => isNamed(venue, q)));
  }
  return found;
};

/** Up to 30 venues in range for the model to choose from, best fit first. */
export const chooseCandidates = async (
  context,
  { wishes, preferences, position },
) => {
  const area = {
    ...position,
    radiusKm: preferences.radiusKm,
    prefer: preferences.tags,
  };
  const search = (filter) =>
    findWanted(context, wishes, { ...area, ...filter });
  const [filtered, namedForDish, namesakes] = await Promise.all([
    narrowDown(search, filtersFor(wishes, preferences)),
    searchNames(search, wishes.dishes),
    searchNames(search, wishes.names),
  ]);

  const now = context.now();
  const ranked = distinct([...filtered, ...namedForDish])
    .map((venue) => ({
      venue,
      fit: wishFit(venue, wishes, now),
      appeal: appeal(venue, wishes, preferences, now),
    }))
    .sort((a, b) => b.fit - a.fit || b.appeal - a.appeal)
    // The model never sees earlier questions, so it couldn't tell which venues answer them.
    .filter(({ fit }, _, [best]) => !wishes.isFollowUp || fit === best.fit)
    .map(({ venue }) => venue);

  const wordsShared = (venue) =>
    wishes.names.filter((name) => isNamed(venue, name)).length;
  const askedByName = distinct(namesakes)
    .sort((a, b) => wordsShared(b) - wordsShared(a))
    .slice(0, MAX_NAMESAKES);
  return distinct([...askedByName, ...ranked]).slice(0, MAX_CANDIDATES);
};
