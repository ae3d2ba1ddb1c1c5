import { act } from "@testing-library/react-native";
import { AppState } from "react-native";
import { wait } from "../support/renderApp";

const listeners = new Set();

beforeEach(() =>
  AppState.addEventListener.mockImplementation((event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }),
);

export const moveAppTo = async (state) => {
  act(() => [...listeners].forEach((listener) => listener(state)));
  await wait();
};
