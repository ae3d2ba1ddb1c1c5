import { registerRootComponent } from "expo";
import createApp from "./src/createApp";
import location from "./src/device/location";
import serverUrl from "./src/device/serverUrl";

registerRootComponent(createApp({ serverUrl, location }));
