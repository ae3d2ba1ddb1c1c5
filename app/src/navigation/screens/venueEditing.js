import VenueForm from "../../screens/editor/VenueForm";
import VenueSearch from "../../screens/editor/VenueSearch";

const gate = {
  role: "editor",
  title: "Venues",
  icon: "restaurant-outline",
  text: "Editors add and correct venues here.",
};

export default [
  { name: "VenueSearch", component: VenueSearch, path: "editor/venues", gate },
  {
    name: "VenueForm",
    component: VenueForm,
    path: "editor/venue/:venueId?",
    gate,
  },
];
