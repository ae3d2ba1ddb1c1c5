import Chip from "../../../components/atoms/Chip/Chip";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import LoadFailure from "../../../components/molecules/LoadFailure/LoadFailure";
import QueryState from "../../../components/molecules/QueryState/QueryState";
import OtherWays from "./OtherWays";
import useStyles from "./styles";

const STARTERS = [
  { icon: "time-outline", title: "What's good and open now?" },
  { icon: "wallet-outline", title: "A cheap, quick lunch" },
  { icon: "heart-outline", title: "Somewhere romantic for dinner" },
  { icon: "cafe-outline", title: "Coffee and cake outside" },
];

const Welcome = ({ chat, onAsk }) => {
  const styles = useStyles();
  if (chat.isLoading) return <QueryState query={chat} />;
  return (
    <>
      {chat.isError && (
        <LoadFailure what="Your earlier messages" query={chat} />
      )}
      <Stack gap={8} style={styles.welcome}>
        <IconTile icon="sparkles-outline" large />
        <Text variant="title" role="heading" aria-level={2} centred>
          What are you in the mood for?
        </Text>
        <Text tone="muted" centred>
          Name a dish, a budget or an occasion, and get real places nearby.
        </Text>
        <Stack gap={0} style={styles.starters}>
          {STARTERS.map((starter) => (
            <Chip
              key={starter.title}
              {...starter}
              onPress={() => onAsk(starter.title)}
            />
          ))}
        </Stack>
      </Stack>
      <OtherWays />
    </>
  );
};

export default Welcome;
