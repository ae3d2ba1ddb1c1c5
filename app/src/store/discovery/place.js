import { distanceMeters } from "@morselway/rules/geo";
import {
  createAsyncThunk,
  createSelector,
  createSlice,
} from "@reduxjs/toolkit";

// A fix wanders by this much while the phone lies still, and each new one reloads the lists.
const JITTER_METERS = 25;

/** Finds the device. With `ask` it may prompt for permission, and then replaces a chosen district. */
export const locate = createAsyncThunk(
  "location/locate",
  async ({ ask }, { extra: { location }, rejectWithValue }) => {
    const allowed = await (ask
      ? location.askPermission()
      : location.hasPermission());
    return allowed ? location.findPosition({ ask }) : rejectWithValue("denied");
  },
);

/** Where the device is. It is never stored. */
export const deviceLocation = createSlice({
  name: "location",
  initialState: { status: "locating", position: null },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(locate.pending, (state, { meta }) => {
        if (meta.arg.ask) state.status = "locating";
      })
      .addCase(locate.fulfilled, (state, { payload }) => {
        state.status = "found";
        if (
          !state.position ||
          distanceMeters(state.position, payload) > JITTER_METERS
        )
          state.position = payload;
      })
      .addCase(locate.rejected, (state, { payload: denied }) => {
        state.status = denied ?? "unavailable";
        if (denied) state.position = null;
      }),
  selectors: {
    selectLocationStatus: (state) => state.status,
    selectPosition: (state) => state.position,
  },
});

export const place = createSlice({
  name: "place",
  initialState: { district: null, isOnboarded: false },
  reducers: {
    districtChosen: (state, { payload }) => ({ ...state, district: payload }),
    onboardingFinished: (state) => ({ ...state, isOnboarded: true }),
  },
  extraReducers: (builder) =>
    builder.addCase(locate.fulfilled, (state, { meta }) => {
      if (meta.arg.ask) state.district = null;
    }),
  selectors: {
    selectChosenDistrict: (state) => state.district,
    selectIsOnboarded: (state) => state.isOnboarded,
  },
});

export const { districtChosen, onboardingFinished } = place.actions;
export const { selectChosenDistrict, selectIsOnboarded } = place.selectors;
export const { selectLocationStatus, selectPosition } =
  deviceLocation.selectors;

/** The `{lat, lng}` that results centre on, or null until there is one. */
export const selectCentre = createSelector(
  [selectChosenDistrict, selectPosition],
  (district, position) =>
    district ? { lat: district.lat, lng: district.lng } : position,
);
