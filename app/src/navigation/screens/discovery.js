import ChoosePlace from "../../screens/public/ChoosePlace";
import Discover from "../../screens/public/Discover";
import VenueDetail from "../../screens/public/VenueDetail";

export default [
  { name: "Discover", component: Discover, path: "", tabIcon: "compass" },
  { name: "VenueDetail", component: VenueDetail, path: "places/:id" },
  { name: "ChoosePlace", component: ChoosePlace, path: "where" },
];
