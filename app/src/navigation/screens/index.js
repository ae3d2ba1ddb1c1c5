import account from "./account";
import assistant from "./assistant";
import discovery from "./discovery";
import perks from "./perks";
import receipts from "./receipts";
import reviews from "./reviews";
import routes from "./routes";
import venueEditing from "./venueEditing";

// A screen is `{name, component, path}`. With `tabIcon` it is a tab, in this order.
// With `gate` only some may enter: see Gate.
const screens = [
  discovery,
  routes,
  assistant,
  perks,
  account,
  reviews,
  receipts,
  venueEditing,
].flat();

export const tabScreens = screens.filter((screen) => screen.tabIcon);
export const stackScreens = screens.filter((screen) => !screen.tabIcon);
