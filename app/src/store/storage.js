import AsyncStorage from "@react-native-async-storage/async-storage";
import { showError } from "../utils/toast";

// Each top-level field of a stored slice is one entry, "morselway/1/<slice>/<field>", so a slice
// keyed by id stays under Android's 2 MB an entry. The 1 is the format's version.
const PREFIX = "morselway/1/";

const keyOf = (slice, field) => `${PREFIX}${slice.name}/${field}`;

// One damaged entry must not cost the others.
const readable = ([key, json]) => {
  try {
    return [[key, JSON.parse(json ?? "")]];
  } catch {
    return [];
  }
};

export const readStoredState = async (slices) => {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(PREFIX),
  );
  const entries = (await AsyncStorage.multiGet(keys)).flatMap(readable);

  const stateOf = (slice) => {
    const start = keyOf(slice, "");
    const fields = entries
      .filter(([key]) => key.startsWith(start))
      .map(([key, value]) => [key.slice(start.length), value]);
    return { ...slice.getInitialState(), ...Object.fromEntries(fields) };
  };
  return Object.fromEntries(
    slices.map((slice) => [slice.name, stateOf(slice)]),
  );
};

const changesIn = (slice, before, after) =>
  Object.keys({ ...before, ...after })
    .filter((field) => before[field] !== after[field])
    .map((field) => [keyOf(slice, field), JSON.stringify(after[field])]);

const write = async (changes) => {
  const kept = changes.filter(([, json]) => json !== undefined);
  const gone = changes
    .filter(([, json]) => json === undefined)
    .map(([key]) => key);
  await Promise.all([
    kept.length > 0 && AsyncStorage.multiSet(kept),
    gone.length > 0 && AsyncStorage.multiRemove(gone),
  ]);
};

/** Writes each change to `slices` as it happens. Returns how to stop. */
export const keepStored = (store, slices) => {
  let written = store.getState();
  return store.subscribe(() => {
    const state = store.getState();
    const changes = slices
      .filter(({ name }) => state[name] !== written[name])
      .flatMap((slice) =>
        changesIn(slice, written[slice.name], state[slice.name]),
      );
    written = state;
    write(changes).catch(() =>
      showError(
        "This device is out of room, so that wasn't saved for offline use.",
      ),
    );
  });
};
