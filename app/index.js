import { registerRootComponent } from "expo";
import createApp from "./src/createApp";
import location from "./src/device/location";
import createPollingChannel from "./src/device/push/pollingChannel";
import serverUrl from "./src/device/serverUrl";
import createHttpClient from "./src/store/createHttpClient";

registerRootComponent(
  createApp({
    serverUrl,
    location,
    push: createPollingChannel(createHttpClient(serverUrl)),
  }),
);
