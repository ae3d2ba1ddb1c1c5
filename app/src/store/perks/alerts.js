import { createSlice } from "@reduxjs/toolkit";
import { askToNotify, mayNotify, showAlert } from "../../device/notifications";
import { selectUser, userChanged } from "../account/session";
import api, { addEndpoints } from "../api";

const { endpoints } = addEndpoints(["Venue"], (build) => ({
  subscribeToAlerts: build.mutation({
    query: (data) => ({ url: "/alerts/subscription", method: "PUT", data }),
  }),
}));

/** Whether this device lets us notify. Null until it has answered. */
const alerts = createSlice({
  name: "alerts",
  initialState: { isPermitted: null },
  reducers: {
    permissionRead: (state, { payload }) => ({ isPermitted: payload }),
  },
  selectors: { selectIsPermitted: (state) => state.isPermitted },
});

const { permissionRead } = alerts.actions;
export const { selectIsPermitted } = alerts.selectors;

/** The choice is the account's and the permission this device's, so a denial here spares other devices. */
export const selectAreAlertsOn = (state) =>
  Boolean(selectUser(state)?.memberAlerts && selectIsPermitted(state));

export const readPermission = () => async (dispatch) =>
  dispatch(permissionRead(await mayNotify()));

/** Turning them on asks for permission first, and a denial leaves them off. */
export const chooseAlerts =
  (memberAlerts) =>
  async (dispatch, getState, { push }) => {
    if (memberAlerts) {
      dispatch(permissionRead(await askToNotify()));
      if (!selectIsPermitted(getState())) return;
    }
    const pushEndpoint = memberAlerts ? await push.register() : null;
    await dispatch(
      endpoints.subscribeToAlerts.initiate(
        { memberAlerts, pushEndpoint },
        { track: false },
      ),
    ).unwrap();
    dispatch(userChanged({ memberAlerts }));
  };

/** Shows what the PushChannel brings, for as long as alerts are on. */
export const receiveAlerts = ({
  dispatch,
  getState,
  listen,
  onStop,
  services: { push },
}) => {
  let stopReceiving;
  onStop(() => stopReceiving?.());
  listen({
    predicate: (action, state, before) =>
      selectAreAlertsOn(state) !== selectAreAlertsOn(before),
    effect: async () => {
      if (!selectAreAlertsOn(getState())) return stopReceiving();
      stopReceiving = push.onMessage((alert) => {
        dispatch(api.util.invalidateTags(["Venue"]));
        return showAlert(alert);
      });
      await push.register();
    },
  });
};

export default alerts;
