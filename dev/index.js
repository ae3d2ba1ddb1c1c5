import createApp from "@morselway/app/src/createApp";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { TOWN } from "./town/town.js";

const townCentre = {
  hasPermission: async () => true,
  askPermission: async () => true,
  findPosition: async () => TOWN.centre,
};

registerRootComponent(
  createApp({
    serverUrl: Constants.expoConfig.extra.serverUrl,
    location: townCentre,
  }),
);
