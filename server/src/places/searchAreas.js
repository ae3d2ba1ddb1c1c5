import { distanceMeters } from "@morselway/rules/geo";
import { addJob } from "../jobs/addJob.js";
import { addAreas, claimAreas, markFetched, releaseArea } from "./areas.js";
import { callProvider } from "./budget.js";
import { circleAround, quartersOf, touches } from "./grid.js";
import { refreshLeftBehind } from "./refreshPlace.js";
import { savePlaces } from "./savePlaces.js";

const SEARCHES_AT_ONCE = 4;

export const queueSearch = (db, { circle, share }) =>
  addJob(
    db,
    "searchAreas",
    { circle, share },
    {
      key: `searchAreas ${circle.lat} ${circle.lng} ${circle.radiusMeters} ${share}`,
    },
  );

// The first search of a square is centred where someone is looking, to give them a first page.
const circleToSearch = (area, { lat, lng }) => {
  const around = circleAround(area);
  const offset = Math.ceil(distanceMeters(around, { lat, lng }));
  const isFirst =
    area.path === "" && !area.fetchedAt && offset < around.radiusMeters;
  return isFirst
    ? { lat, lng, radiusMeters: around.radiusMeters + offset }
    : around;
};

const searchArea = async (context, area, { circle, share }) => {
  const { db, now } = context;
  const called = await callProvider(
    context,
    { kind: "places", share },
    (provider) => provider.searchNearby(circleToSearch(area, circle)),
  );
  if (!called) {
    await releaseArea(db, area);
    return false;
  }

  const { places, isFull } = called.answer;
  await savePlaces(context, places);
  const quarters = (isFull ? quartersOf(area) : []).map((quarter) => ({
    ...quarter,
    firstWantedAt: touches(quarter, circle) ? area.firstWantedAt : null,
  }));
  await db.transaction(async (tx) => {
    await markFetched(tx, area, {
      fetchedAt: now(),
      isSplit: quarters.length > 0,
    });
    await addAreas(tx, quarters);
  });
  if (!isFull) await refreshLeftBehind(context, circleAround(area), share);
  return true;
};

/** Searches a circle's few nearest due areas, and says whether to go on. */
export const searchNextAreas = async (context, search) => {
  const areas = await claimAreas(context, search.circle, SEARCHES_AT_ONCE);
  const outcomes = await Promise.all(
    areas.map((area) => searchArea(context, area, search)),
  );
  return outcomes.includes(true);
};

/** The job. It rejoins the queue after each round, so a large city holds up nobody's first page. */
export const searchAreas = async (context, search) => {
  if (context.places && (await searchNextAreas(context, search)))
    await queueSearch(context.db, search);
};
