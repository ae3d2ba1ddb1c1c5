import {
  createAction,
  createSelector,
  createSlice,
  isAnyOf,
} from "@reduxjs/toolkit";
import { selectUser } from "../account/session";

/**
 * Queues a write for the signed-in account: `{key, request}`, and any fields of your own.
 * The request must be safe to repeat. It takes the place of a waiting write with the same key.
 */
export const enqueue = createAction("queue/enqueue");

/** `{write, data}`, once the server has it. */
export const writeSent = createAction("queue/writeSent");

/** `{write, error}`, when the server will never take it. */
export const writeRefused = createAction("queue/writeRefused");

// Replacing a write changes one stored entry, so a kill can't leave both behind.
const slotOf = ({ userId, key }) => `${userId} ${key}`;

const remove = (state, write) => {
  if (state[slotOf(write)]?.id === write.id) delete state[slotOf(write)];
};

const queue = createSlice({
  name: "queue",
  initialState: {},
  reducers: {
    writeAdded: (state, { payload: write }) => {
      const last = Math.max(0, ...Object.values(state).map(({ turn }) => turn));
      const turn = state[slotOf(write)]?.turn ?? last + 1;
      state[slotOf(write)] = { ...write, turn };
    },
    writesDropped: (state, { payload: writes }) => {
      for (const write of writes) remove(state, write);
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(writeSent, writeRefused), (state, { payload }) =>
      remove(state, payload.write),
    ),
});

/** The signed-in account's unsent writes, in the order they will go. */
export const selectWaitingWrites = createSelector(
  [queue.selectSlice, (state) => selectUser(state)?.id],
  (writes, userId) =>
    Object.values(writes)
      .filter((write) => write.userId === userId)
      .sort((one, other) => one.turn - other.turn),
);

export const selectWaitingWrite = (state, key) =>
  selectWaitingWrites(state).find((write) => write.key === key);

export const selectIsUnsent = (state, key) =>
  Boolean(selectWaitingWrite(state, key));

export const { writeAdded, writesDropped } = queue.actions;
export default queue;
