import Constants from "expo-constants";

export default Constants.expoConfig.extra.serverUrl;
