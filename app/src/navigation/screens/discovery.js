import ChoosePlace from "../../screens/public/ChoosePlace";
import Discover from "../../screens/public/Discover";
import RecentlyViewed from "../../screens/public/RecentlyViewed";
import VenueDetail from "../../screens/public/VenueDetail";

export default [
  { name: "Discover", component: Discover, path: "", tabIcon: "compass" },
  { name: "VenueDetail", component: VenueDetail, path: "places/:id" },
  { name: "ChoosePlace", component: ChoosePlace, path: "where" },
  { name: "RecentlyViewed", component: RecentlyViewed, path: "recent" },
];
