import startQueue from "../queue/startQueue";
import queue from "../queue/writes";
import appearance from "./appearance";
import favourites, { favouritesEndpoint } from "./favourites";
import followAccount from "./followAccount";
import followOtherTabs from "./followOtherTabs";
import preferences, { preferencesEndpoint } from "./preferences";
import prompt, { watchPrompt } from "./prompt";
import { account, session } from "./session";
import { restoreSession } from "./signIn";
import { watchSignOuts } from "./signOut";

export default {
  slices: [session],
  storedSlices: [account, appearance, favourites, preferences, prompt, queue],
  start: async (app) => {
    watchPrompt(app);
    await restoreSession(app);
    watchSignOuts(app);
    followOtherTabs(app);
    startQueue(app);
    followAccount(app, favouritesEndpoint);
    followAccount(app, preferencesEndpoint);
  },
};
