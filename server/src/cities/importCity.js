import { fold } from "@morselway/rules/fold";
import timeZoneAt from "@photostructure/tz-lookup";
import { buildStreets } from "../streets/buildStreets.js";
import { recordManyFacts } from "../venues/facts.js";
import { lockNewVenues } from "../venues/linkRecords.js";
import { checkComplete, checkContents, checkSameCity } from "./checkExtract.js";
import { readImportedFacts, replaceDistricts, saveCity } from "./cityStore.js";
import { listDistricts } from "./districts.js";
import { factsFromTags, textOf } from "./osmFacts.js";
import { withHours } from "./osmHours.js";
import { reconcile, sourceIdOf } from "./reconcile.js";
import { summarise } from "./summary.js";
import { surveyExtract } from "./surveyExtract.js";

const BATCH = 2000;

/** The state or province, which decides public holidays, where the extract leaves no doubt. */
const regionOf = ({ regions }, { name, country }) => {
  const names = [
    ...new Set(
      regions
        .filter(({ code }) => code.startsWith(country))
        .map((region) => textOf(region.name)),
    ),
  ];
  return names.length === 1
    ? names[0]
    : names.find((region) => fold(region) === fold(name));
};

const toRecords = (survey, city, instant) => {
  const region = regionOf(survey, city);
  const records = survey.venues.map(({ type, id, tags, lat, lng }) => {
    const facts = {
      ...factsFromTags(tags, city.country),
      lat,
      lng,
      region,
      timeZone: timeZoneAt(lat, lng),
      city: city.name,
      hoursText: textOf(tags.opening_hours),
    };
    return {
      sourceId: sourceIdOf({ type, id }),
      facts: withHours(facts, instant),
    };
  });
  // Extracts that were joined together repeat what they share.
  return [
    ...new Map(records.map((record) => [record.sourceId, record])).values(),
  ];
};

const save = (context, { city, survey, records, districts }) =>
  context.db.transaction(async (tx) => {
    await lockNewVenues(tx);
    const { id: cityId, centre } = await saveCity(tx, city);
    checkSameCity(centre, districts[0], city);
    const { current, gone } = reconcile(
      records,
      await readImportedFacts(tx, cityId),
      survey,
    );
    checkComplete(survey, gone, city);

    await replaceDistricts(tx, { ...city, id: cityId }, districts);
    const all = [...current, ...gone].map((record) => ({
      ...record,
      facts: { ...record.facts, cityId },
    }));
    for (let start = 0; start < all.length; start += BATCH)
      await recordManyFacts(
        { ...context, db: tx },
        "import",
        all.slice(start, start + BATCH),
      );
    return { current, gone };
  });

/** Adds or updates a city, `{file, name, country}`. Its venues change all at once, or not at all. */
export const importCity = async (context, city, print) => {
  print(`Reading ${city.file}`);
  const survey = await surveyExtract(city.file, print);
  checkContents(survey, city);

  print("Saving venues and districts");
  const records = toRecords(survey, city, context.now());
  const districts = listDistricts(survey, city.name);
  const saved = await save(context, { city, survey, records, districts });
  // Searches read the indexes alone only where the table has been vacuumed.
  await context.db.run("vacuum (analyze, skip_locked) venues, districts");

  print("Building streets");
  await buildStreets(context, city, print);
  const unplacedCount = survey.listed.length - survey.venues.length;
  for (const line of summarise({
    name: city.name,
    ...saved,
    districtCount: districts.length - 1,
    unplacedCount,
  }))
    print(line);
};
