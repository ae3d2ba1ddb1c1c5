const { withGradleProperties } = require("expo/config-plugins");

const SIZE = {
  type: "property",
  key: "AsyncStorage_db_size_in_MB",
  value: "64",
};

/** Android's default of 6 MB is too little for an account's most favourites and routes. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter(({ key }) => key !== SIZE.key),
      SIZE,
    ];
    return gradle;
  });
