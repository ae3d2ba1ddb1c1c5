import Constants from "expo-constants";

const { serverUrl } = Constants.expoConfig.extra;
if (!serverUrl) throw new Error("The app was built without PUBLIC_URL.");

export default serverUrl;
