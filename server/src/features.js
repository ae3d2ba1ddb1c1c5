import accounts from "./accounts/index.js";
import alerts from "./alerts/index.js";
import assistant from "./assistant/index.js";
import auth from "./auth/index.js";
import cities from "./cities/index.js";
import perks from "./perks/index.js";
import places from "./places/index.js";
import planner from "./planner/index.js";
import receipts from "./receipts/index.js";
import reports from "./reports/index.js";
import reviews from "./reviews/index.js";
import routes from "./routes/index.js";
import sharing from "./sharing/index.js";
import streets from "./streets/index.js";
import system from "./system/index.js";
import venues from "./venues/index.js";

const features = [
  accounts,
  alerts,
  assistant,
  auth,
  cities,
  perks,
  places,
  planner,
  receipts,
  reports,
  reviews,
  routes,
  sharing,
  streets,
  system,
  venues,
];

/** One part, such as `endpoints`, from every feature that has it. */
export const listFeatures = (pick) =>
  features.flatMap((feature) => pick(feature) ?? []);

/** The same for parts that are keyed by name, such as `jobs`. */
export const mergeFeatures = (pick) => Object.assign({}, ...listFeatures(pick));
