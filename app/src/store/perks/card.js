import { CARD_VALID_SECONDS } from "@morselway/rules/perks/card";
import { createSlice } from "@reduxjs/toolkit";
import { accountLeft, selectUser } from "../account/session";
import { addEndpoints } from "../api";

const { endpoints } = addEndpoints([], (build) => ({
  cardToken: build.mutation({ query: () => ({ url: "/qr-token" }) }),
}));

const SURELY_EXPIRED_MS = CARD_VALID_SECONDS * 2000;

// A code's age is timed on the phone from the moment it was asked for, by the steady clock that
// nobody can set. That one stops while the phone sleeps and restarts with the app, so the wall
// clock accounts for those gaps alone.
const readClocks = () => ({ steady: performance.now(), wall: Date.now() });

const card = createSlice({
  name: "card",
  initialState: { code: null },
  reducers: {
    codeReceived: (state, { payload }) => ({ code: payload }),
    gapEnded: {
      prepare: ({ wasClosed }) => ({ payload: { ...readClocks(), wasClosed } }),
      reducer: ({ code }, { payload: now }) => {
        if (!code) return;
        const { askedAt } = code;
        const wallAge = now.wall - askedAt.wall;
        const steady = now.steady - (wallAge < 0 ? SURELY_EXPIRED_MS : wallAge);
        askedAt.steady = now.wasClosed
          ? steady
          : Math.min(steady, askedAt.steady);
      },
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountLeft, () => ({ code: null })),
  selectors: { selectCardCode: (state) => state.code },
});

/** Asks for a new code. Resolves to the error, if there was one. */
export const renewCode = () => async (dispatch, getState) => {
  const memberId = () => selectUser(getState())?.id;
  const [askedBy, askedAt] = [memberId(), readClocks()];
  const { data, error } = await dispatch(
    endpoints.cardToken.initiate(undefined, { track: false }),
  );
  if (data && memberId() === askedBy)
    dispatch(card.actions.codeReceived({ token: data.token, askedAt }));
  return error;
};

export const { gapEnded } = card.actions;
export const { selectCardCode } = card.selectors;
export default card;
