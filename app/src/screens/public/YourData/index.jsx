import Card from "../../../components/atoms/Card/Card";
import Text from "../../../components/atoms/Text/Text";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Screen from "../../../components/molecules/Screen/Screen";

const TOPICS = [
  {
    icon: "person-outline",
    title: "Your account",
    text: "We keep your e-mail address, display name, preferences, favourites, routes and the stops you have marked as visited. Your address is used to sign you in, and other diners never see it.",
  },
  {
    icon: "location-outline",
    title: "Your location",
    text: "Your position is sent to find places near you. Our server never stores or logs it. The map's provider sees which part of the map you look at.",
  },
  {
    icon: "receipt-outline",
    title: "Reviews and receipts",
    text: "A review shows your display name and the month of your visit. Editors may see its receipt, which is deleted 90 days after the decision. A fingerprint that names nobody stays until the receipt is too old to be used again.",
  },
  {
    icon: "chatbubble-ellipses-outline",
    title: "The assistant",
    text: "It gets your question, your preferences, your position to about 100 m and a list of nearby places, but not who you are. We keep your last 20 messages.",
  },
  {
    icon: "qr-code-outline",
    title: "Your card",
    text: "Staff who scan it see your display name. We keep where and when you used a perk.",
  },
  {
    icon: "phone-portrait-outline",
    title: "On this device",
    text: "Your favourites, routes and the last 50 places you viewed are kept for reading offline. Signing out removes your favourites, routes and preferences from it.",
  },
  {
    icon: "trash-outline",
    title: "Deleting your account",
    text: "Delete account, in Settings, removes your data from our server at once. Copies that others saved of your routes stay theirs.",
  },
];

const YourData = () => (
  <Screen title="Your data">
    {TOPICS.map(({ icon, title, text }) => (
      <Card key={title}>
        <ListRow icon={icon} title={title} />
        <Text tone="muted">{text}</Text>
      </Card>
    ))}
  </Screen>
);

export default YourData;
