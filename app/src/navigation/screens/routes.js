import AddToRoute from "../../screens/diner/AddToRoute";
import FollowRoute from "../../screens/diner/FollowRoute";
import RouteDetail from "../../screens/public/RouteDetail";
import Routes from "../../screens/public/Routes";
import { deferred } from "../deferred";

const gate = (title) => ({
  role: "diner",
  title,
  icon: "trail-sign-outline",
  text: "Build and follow routes, and keep them on all your devices.",
});

export default [
  { name: "Routes", component: Routes, path: "routes", tabIcon: "trail-sign" },
  { name: "RouteDetail", component: RouteDetail, path: "routes/:id" },
  { name: "SharedRoute", component: RouteDetail, path: "routes/shared/:slug" },
  {
    name: "RouteEditor",
    component: deferred("RouteEditor"),
    path: "routes/edit",
    gate: gate("New route"),
  },
  {
    name: "FollowRoute",
    component: FollowRoute,
    path: "routes/:id/follow",
    gate: gate("Follow a route"),
  },
  {
    name: "AddToRoute",
    component: AddToRoute,
    path: "places/:venueId/add-to-route",
    gate: gate("Add to route"),
  },
];
