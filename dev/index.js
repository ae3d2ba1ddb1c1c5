import createApp from "@morselway/app/src/createApp";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createTimerChannel } from "./push/timerChannel.js";
import { TOWN } from "./town/town.js";

const { serverUrl } = Constants.expoConfig.extra;

const townCentre = {
  hasPermission: async () => true,
  askPermission: async () => true,
  findPosition: async () => TOWN.centre,
};

registerRootComponent(
  createApp({
    serverUrl,
    location: townCentre,
    push: createTimerChannel(serverUrl),
  }),
);
