import { APP_SCHEME, toAppPath } from "@morselway/rules/links";
import { getStateFromPath } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { stackScreens, tabScreens } from "./screens";

const pathsOf = (screens) =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

const config = {
  // A link opens on top of the tabs, so Back always leads somewhere.
  initialRouteName: "Home",
  screens: { Home: { screens: pathsOf(tabScreens) }, ...pathsOf(stackScreens) },
};

export const linkingFor = (serverUrl) => ({
  prefixes: [createURL("/"), `${APP_SCHEME}://`, serverUrl],
  config,
  getStateFromPath: (path, options) =>
    getStateFromPath(toAppPath(path), options),
});
