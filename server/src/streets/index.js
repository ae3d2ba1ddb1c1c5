import { openStreets } from "./openStreets.js";

const warnOfEstimates = (api, { log, streets }) =>
  api.addHook("onListen", async () => {
    const problem = await streets.problem();
    if (problem) log.warn(problem);
  });

export default {
  services: ({ DATA_DIR }) => ({ streets: openStreets(DATA_DIR) }),
  endpoints: warnOfEstimates,
};
