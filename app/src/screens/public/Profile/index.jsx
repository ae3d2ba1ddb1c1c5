import { PREFERENCE_TAGS } from "@morselway/rules/venues/vocabulary";
import { countOf } from "@morselway/rules/venueWording";
import { useIsFocused } from "@react-navigation/native";
import { useSelector } from "react-redux";
import Card from "../../../components/atoms/Card/Card";
import SectionTitle from "../../../components/atoms/SectionTitle/SectionTitle";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Screen from "../../../components/molecules/Screen/Screen";
import { selectFavouriteVenues } from "../../../store/account/favourites";
import { selectPreferences } from "../../../store/account/preferences";
import { selectUser } from "../../../store/account/session";
import { useRenewalQuery } from "../../../store/account/signIn";
import GuestCard from "./GuestCard";
import UserCard from "./UserCard";
import WorkRows from "./WorkRows";

const describeFavourites = ({ length }) =>
  length === 0 ? "Places you want to keep" : countOf(length, "place");

const describePreferences = ({ tags }) =>
  tags.map((tag) => PREFERENCE_TAGS[tag]).join(", ") ||
  "Diet, cuisines, budget and distance";

const Profile = ({ navigation }) => {
  const user = useSelector(selectUser);
  const favourites = useSelector(selectFavouriteVenues);
  const preferences = useSelector(selectPreferences);
  const isFocused = useIsFocused();
  // Someone just made staff or editor comes here to find their screens.
  useRenewalQuery(undefined, {
    skip: !user || !isFocused,
    refetchOnMountOrArgChange: true,
  });
  const open = (screen) => () => navigation.navigate(screen);

  return (
    <Screen title="Profile">
      {user ? (
        <UserCard user={user} onPress={open("Settings")} />
      ) : (
        <GuestCard onSignIn={open("SignIn")} />
      )}
      <WorkRows user={user} open={open} />
      <SectionTitle>Your places and tastes</SectionTitle>
      <Card>
        <ListRow
          icon="heart-outline"
          title="Favourites"
          detail={describeFavourites(favourites)}
          onPress={open("Favourites")}
        />
        <ListRow
          icon="time-outline"
          title="Recently viewed"
          detail="Kept for reading offline"
          onPress={open("RecentlyViewed")}
        />
        <ListRow
          icon="receipt-outline"
          title="My reviews"
          detail="Verified and pending"
          onPress={open("MyReviews")}
        />
        <ListRow
          icon="options-outline"
          title="Preferences"
          detail={describePreferences(preferences)}
          onPress={open("Preferences")}
        />
      </Card>
      <Card>
        <ListRow
          icon="settings-outline"
          title="Settings"
          detail="Account, alerts and appearance"
          onPress={open("Settings")}
        />
      </Card>
    </Screen>
  );
};

export default Profile;
