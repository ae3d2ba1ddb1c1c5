const { withInfoPlist } = require("expo/config-plugins");

/** expo-task-manager declares "fetch". Alerts use "processing", and Apple refuses unused modes. */
module.exports = (config) =>
  withInfoPlist(config, (plist) => {
    plist.modResults.UIBackgroundModes = ["processing"];
    return plist;
  });
