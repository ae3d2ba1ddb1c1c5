import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import createApp from "../../src/createApp";
import { createFakeApi, SERVER_URL } from "./fakeApi";
import { storeOnDevice } from "./storeOnDevice";
import { HERE } from "./venues";

export const locationAt = (position) => ({
  hasPermission: async () => position !== null,
  askPermission: async () => position !== null,
  findPosition: async () => position,
});

const silentPush = {
  register: async () => "this-phone",
  onMessage: () => () => {},
};

/** Lets `ms` of the app's time pass. */
export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the whole app as a link to `path` would. To restart it, unmount and call again. */
export const renderApp = async ({
  api = createFakeApi(),
  path,
  isOnboarded = true,
  ...services
} = {}) => {
  if (isOnboarded) await storeOnDevice({ place: { isOnboarded } });
  Linking.getInitialURL.mockResolvedValue(path ? SERVER_URL + path : null);

  const App = createApp({
    serverUrl: SERVER_URL,
    http: api.http,
    location: locationAt(HERE),
    push: silentPush,
    ...services,
  });
  render(<App />);
  await wait();
  await wait();
  return api;
};

export const tap = async (name, role = "button") => {
  fireEvent.press(await screen.findByRole(role, { name }));
  await wait();
};

export const type = async (label, text) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await wait(300);
};
