import { screen } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";
import { Linking } from "react-native";
import { restart } from "../account/steps";
import { makeReview } from "../support/endpoints/reviews";
import { tap, type, wait } from "../support/renderApp";
import { openAt } from "./openAt";

const FORM = "/places/casa-verde/review";
const TEXT = "Your review (optional)";

const fillIn = async (photoButton = "Take photo") => {
  await tap(photoButton);
  for (const stars of ["Food: 5 stars", "Service: 4 stars", "Value: 1 star"])
    await tap(stars, "radio");
  await type(TEXT, "Fine tacos");
};

const sentPhoto = (api, call) =>
  api.received(call)[0].body.getAll("receipt")[0];

test("a photographed receipt is sent with the review, which turns verified by itself", async () => {
  const api = await openAt(FORM);
  expect(screen.getByText(/once every 30 days/)).toBeOnTheScreen();
  await fillIn();
  await tap("With a view", "checkbox");
  await tap("Send review");

  expect(api.data.ownReviews).toMatchObject([
    { food: 5, service: 4, value: 1, text: "Fine tacos", tags: ["view"] },
  ]);
  expect(sentPhoto(api, "POST /reviews")).toEqual({
    uri: "file:///cache/taken.jpg",
    type: "image/jpeg",
    name: "photo",
  });
  expect(await screen.findByText("Pending verification")).toBeOnTheScreen();

  api.data.ownReviews[0].status = "verified";
  expect(await screen.findByText("Verified")).toBeOnTheScreen();
  const polls = () =>
    api.received(`GET /reviews/${api.data.ownReviews[0].id}`).length;
  const pollsSoFar = polls();
  await wait(30_000);
  expect(polls()).toBe(pollsSoFar);
});

test("what is missing is said beside its field, and nothing is sent", async () => {
  const api = await openAt(FORM);
  await tap("Food: 3 stars", "radio");
  await tap("Send review");

  expect(screen.getByText("Add a photo of your receipt.")).toBeOnTheScreen();
  expect(screen.getByText("Give the service 1 to 5 stars.")).toBeOnTheScreen();
  expect(screen.queryByText("Give the food 1 to 5 stars.")).toBeNull();
  expect(api.received("POST /reviews")).toEqual([]);
});

test("offline, sending fails and isn't queued, and the draft survives a restart", async () => {
  const api = await openAt(FORM);
  await fillIn("Choose photo");
  api.isReachable = false;
  await tap("Send review");
  expect(await screen.findByText(/can't be reached/)).toBeOnTheScreen();

  api.isReachable = true;
  await restart({ api, path: FORM });
  expect(await screen.findByLabelText(TEXT)).toHaveDisplayValue("Fine tacos");
  expect(api.received("POST /reviews")).toEqual([]);

  await tap("Send review");
  expect(sentPhoto(api, "POST /reviews").uri).toBe("file:///cache/chosen.jpg");
});

test("a denied camera points to Settings, and the library is asked for a format we take", async () => {
  await openAt(FORM);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({
    granted: false,
  });
  await tap("Take photo");
  await tap(/Open Settings/);
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{ uri: "file:///huge.jpg", fileSize: 2e7 }],
  });
  await tap("Choose photo");
  expect(screen.getByText(/over 15 MB/)).toBeOnTheScreen();
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: "compatible" }),
  );
});

test("someone who must wait is told until when, before they write", async () => {
  await openAt(FORM, { nextReviewOn: "2027-02-10" });
  expect(await screen.findByText(/again from 10 February/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(TEXT)).toBeNull();
});

test("a rejected review shows why, takes a better photo, and can be deleted", async () => {
  const review = makeReview({
    status: "rejected",
    rejectReason: "The date is cut off.",
    takesBetterPhoto: true,
  });
  const api = await openAt("/reviews", { ownReviews: [review] });
  expect(await screen.findByText("The date is cut off.")).toBeOnTheScreen();

  await tap("Send a better photo");
  await tap("Take photo");
  await tap("Send photo");
  expect(sentPhoto(api, `PUT /reviews/${review.id}/receipt`).uri).toBe(
    "file:///cache/taken.jpg",
  );
  expect(await screen.findByText("Pending verification")).toBeOnTheScreen();

  await tap("Delete your review of Casa Verde");
  await tap("Delete review");
  expect(await screen.findByText("No reviews yet")).toBeOnTheScreen();
});
