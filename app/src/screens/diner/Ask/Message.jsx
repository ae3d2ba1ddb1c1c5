import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import VenueCard from "../../../components/molecules/VenueCard/VenueCard";
import useOpenRouteEditor from "../../../utils/useOpenRouteEditor";
import useStyles from "./styles";

const NextSteps = ({ reply: { id, venues } }) => {
  const navigation = useNavigation();
  const openRouteEditor = useOpenRouteEditor();
  const startRoute = () =>
    openRouteEditor({ stops: venues.map((venue) => ({ venue })) });
  return (
    <Row wrap>
      <Button
        compact
        variant="outline"
        icon="aperture-outline"
        title="Spin these"
        onPress={() => navigation.navigate("Wheel", { replyId: id })}
      />
      <Button
        compact
        variant="outline"
        icon="trail-sign-outline"
        title="Start a route"
        onPress={startRoute}
      />
    </Row>
  );
};

const Message = ({ message }) => {
  const styles = useStyles();
  if (message.role === "user") {
    return (
      <View style={[styles.bubble, styles.question]}>
        <Text tone="white" selectable>
          {message.text}
        </Text>
      </View>
    );
  }
  return (
    <Stack gap={10}>
      <View style={[styles.bubble, styles.reply]}>
        <Text selectable>{message.text}</Text>
      </View>
      {message.venues.map((venue) => (
        <View key={venue.id}>
          <VenueCard venue={venue} note={venue.reason} />
        </View>
      ))}
      {message.venues.length > 0 && <NextSteps reply={message} />}
    </Stack>
  );
};

export default memo(Message);
