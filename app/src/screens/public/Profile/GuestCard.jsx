import Card from "../../../components/atoms/Card/Card";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";

const GuestCard = ({ onSignIn }) => (
  <Card>
    <EmptyState
      icon="person-outline"
      title="You're browsing as a guest"
      text="With an account you can keep favourites, write reviews, build routes and collect perks."
      action={{ title: "Sign in", onPress: onSignIn }}
    />
  </Card>
);

export default GuestCard;
