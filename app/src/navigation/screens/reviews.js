import BetterPhoto from "../../screens/diner/BetterPhoto";
import BlockedAuthors from "../../screens/diner/BlockedAuthors";
import MyReviews from "../../screens/diner/MyReviews";
import WriteReview from "../../screens/diner/WriteReview";
import Desk from "../../screens/editor/Desk";
import Reports from "../../screens/editor/Reports";

const diners = {
  role: "diner",
  title: "Reviews",
  icon: "receipt-outline",
  text: "Every review here comes from a diner with a receipt. Sign in to write yours.",
};

const editors = {
  role: "editor",
  title: "Editors' desk",
  icon: "shield-checkmark-outline",
  text: "The desk is for Morselway's editors.",
};

export default [
  {
    name: "WriteReview",
    component: WriteReview,
    path: "places/:venueId/review",
    gate: diners,
  },
  { name: "MyReviews", component: MyReviews, path: "reviews", gate: diners },
  {
    name: "BetterPhoto",
    component: BetterPhoto,
    path: "reviews/:id/photo",
    gate: diners,
  },
  {
    name: "BlockedAuthors",
    component: BlockedAuthors,
    path: "blocked",
    gate: diners,
  },
  { name: "Desk", component: Desk, path: "editor", gate: editors },
  {
    name: "Reports",
    component: Reports,
    path: "editor/reports",
    gate: editors,
  },
];
