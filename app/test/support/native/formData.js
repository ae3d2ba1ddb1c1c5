// Jest leaves Node's FormData in place, which would turn a phone's `{uri}` into text.
global.FormData = require("react-native/Libraries/Network/FormData").default;
