import { createSlice } from "@reduxjs/toolkit";
import { accountLeft } from "../account/session";

/** The review whose report is open. It is kept here so that a guest's report resumes after sign-in. */
const reporting = createSlice({
  name: "reporting",
  initialState: { subject: null },
  reducers: {
    reportedReviewChanged: (state, { payload }) => ({ subject: payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(accountLeft, () => ({ subject: null })),
  selectors: { selectReportedReview: (state) => state.subject },
});

export const { reportedReviewChanged } = reporting.actions;
export const { selectReportedReview } = reporting.selectors;
export default reporting;
