import { sharedPaths } from "@morselway/rules/links";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Gradient from "../../../components/atoms/Gradient/Gradient";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import BackButton from "../../../components/molecules/BackButton/BackButton";
import FavouriteButton from "../../../components/molecules/FavouriteButton/FavouriteButton";
import Notice from "../../../components/molecules/Notice/Notice";
import OfflineBanner from "../../../components/molecules/OfflineBanner/OfflineBanner";
import QueryState from "../../../components/molecules/QueryState/QueryState";
import Screen from "../../../components/molecules/Screen/Screen";
import { useTheme } from "../../../theme/ThemeProvider";
import useShare from "../../../utils/useShare";
import useVenue from "../../../utils/useVenue";
import Credits from "./Credits";
import Features from "./Features";
import Photos from "./Photos";
import Practicalities from "./Practicalities";
import Reviews from "./Reviews";
import useStyles from "./styles";
import Summary from "./Summary";

const PHOTO_SCROLLED_AWAY = 140;

const CLOSURES = {
  closed_for_now: "This place is closed for now.",
  closed_for_good: "This place has closed for good.",
};

const TopBar = ({ venue, isSolid }) => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { colours } = useTheme();
  const share = useShare();
  return (
    <View style={[styles.topBar, { paddingTop: top }]}>
      <Gradient
        {...(!isSolid && { colours: colours.scrim, direction: "down" })}
        style={StyleSheet.absoluteFill}
      />
      <Row style={styles.topButtons}>
        <BackButton />
        <Text
          variant="title"
          tone="white"
          numberOfLines={1}
          style={styles.topTitle}
        >
          {isSolid && venue.name}
        </Text>
        <IconButton
          glass
          icon="share-outline"
          label="Share"
          onPress={() => share(venue.name, sharedPaths.venue(venue.id))}
        />
        <FavouriteButton venue={venue} glass />
      </Row>
    </View>
  );
};

const VenueDetail = ({ navigation, route }) => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { venue, query } = useVenue(route.params.id);
  const [isScrolled, setScrolled] = useState(false);

  if (!venue) {
    return (
      <Screen title="Place">
        <QueryState query={query} />
      </Screen>
    );
  }
  return (
    <Stack gap={0} grow>
      <TopBar venue={venue} isSolid={isScrolled} />
      <ScrollView
        onScroll={({ nativeEvent }) =>
          setScrolled(nativeEvent.contentOffset.y > PHOTO_SCROLLED_AWAY)
        }
        scrollEventThrottle={32}
        contentContainerStyle={{ paddingBottom: bottom }}
      >
        <Photos venue={venue} />
        <Stack gap={10} style={styles.body}>
          <Summary venue={venue} />
          <OfflineBanner />
          {CLOSURES[venue.status] && (
            <Notice
              tone="danger"
              icon="close-circle"
              text={CLOSURES[venue.status]}
            />
          )}
          {venue.perk && (
            <Notice
              tone="perk"
              icon="gift"
              text={`Member perk: ${venue.perk}`}
              action={{
                title: "Show card",
                onPress: () => navigation.popTo("Home", { screen: "Card" }),
              }}
            />
          )}
          <Practicalities venue={venue} />
          <Features venue={venue} />
          <Reviews venue={venue} />
          <Credits venue={venue} />
        </Stack>
      </ScrollView>
    </Stack>
  );
};

export default VenueDetail;
