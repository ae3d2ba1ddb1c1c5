import AsyncStorage from "@react-native-async-storage/async-storage";

/** Puts `{slice: {field: value}}` on the device, in the first release's format. */
export const storeOnDevice = (slices) =>
  AsyncStorage.multiSet(
    Object.entries(slices).flatMap(([slice, fields]) =>
      Object.entries(fields).map(([field, value]) => [
        `morselway/1/${slice}/${field}`,
        JSON.stringify(value),
      ]),
    ),
  );
