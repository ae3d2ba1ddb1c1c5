import { DAY_MS } from "@morselway/rules/venues/clock";
import * as z from "zod";
import { SetupError } from "../errors.js";
import { httpAddress } from "../http/httpAddress.js";
import { httpProvider } from "./provider/httpProvider.js";

const CONNECTION = ["PLACES_URL", "PLACES_KEY", "PLACES_LABEL"];

const days = z.coerce.number("must be a number of days").positive().max(36_500);
const calls = z.coerce
  .number("must be a number of calls")
  .pipe(z.int32().min(0));

export const placeSettings = {
  PLACES_URL: httpAddress.optional(),
  PLACES_KEY: z
    .string()
    .regex(/^[!-~]+$/, "must be plain characters without spaces")
    .optional(),
  PLACES_LABEL: z.string().max(40).optional(),
  PLACES_REFRESH_DAYS: days.default(7),
  PLACES_PURGE_DAYS: days.default(30),
  PLACES_DAILY_CALLS: calls.default(1000),
  PLACES_DAILY_PHOTOS: calls.default(2000),
};

export const openProvider = (settings) => {
  const missing = CONNECTION.filter((name) => !settings[name]);
  if (missing.length === CONNECTION.length) return null;
  if (missing.length > 0) {
    throw new SetupError(
      `A place provider also needs ${missing.join(" and ")}.`,
    );
  }
  if (settings.PLACES_PURGE_DAYS <= settings.PLACES_REFRESH_DAYS) {
    throw new SetupError(
      "PLACES_PURGE_DAYS must be more than PLACES_REFRESH_DAYS.",
    );
  }
  return httpProvider({
    url: settings.PLACES_URL,
    key: settings.PLACES_KEY,
    label: settings.PLACES_LABEL,
  });
};

/** What was fetched before this is still served, and fetched again behind. */
export const staleBefore = ({ now, settings }) =>
  new Date(now() - settings.PLACES_REFRESH_DAYS * DAY_MS);

export const purgeBefore = ({ now, settings }) =>
  new Date(now() - settings.PLACES_PURGE_DAYS * DAY_MS);
