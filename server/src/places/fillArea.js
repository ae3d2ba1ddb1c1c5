import { setTimeout as sleep } from "node:timers/promises";
import { markWanted, surveyAreas } from "./areas.js";
import { shareOf } from "./budget.js";
import { queueSearch } from "./searchAreas.js";

const FIRST_WAIT_MS = 1500;
const POLL_MS = 100;
const GIVE_UP_MS = 60_000;

// A job is stored, so it gets the position only to about a kilometre, and a radius to make up for it.
const ROUNDING_METERS = 800;

const coarsen = ({ lat, lng, radiusKm }) => ({
  lat: Number(lat.toFixed(2)),
  lng: Number(lng.toFixed(2)),
  radiusMeters: Math.ceil(radiusKm * 2) * 500 + ROUNDING_METERS,
});

/**
 * Has the provider asked about whatever is new or stale around a search. Only the first looks at a
 * new area wait, and briefly. Says whether more venues are still on their way.
 */
export const fillArea = async (context, search, request) => {
  if (!context.places) return false;
  const circle = coarsen(search);
  await markWanted(context, circle);
  let survey = await surveyAreas(context, circle);
  if (survey.isDue)
    await queueSearch(context.db, { circle, share: shareOf(context, request) });

  const isAwaitedWithin = (ms) =>
    survey.awaitedSince !== null && context.now() - survey.awaitedSince < ms;
  for (
    let waited = 0;
    waited < FIRST_WAIT_MS && isAwaitedWithin(FIRST_WAIT_MS);
    waited += POLL_MS
  ) {
    await sleep(POLL_MS);
    survey = await surveyAreas(context, circle);
  }
  return isAwaitedWithin(GIVE_UP_MS);
};
