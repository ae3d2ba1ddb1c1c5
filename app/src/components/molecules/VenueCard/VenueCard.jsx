import { memo } from "react";
import { View } from "react-native";
import useOpenVenue from "../../../utils/useOpenVenue";
import Card from "../../atoms/Card/Card";
import PerkPill from "../../atoms/PerkPill/PerkPill";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import FavouriteButton from "../FavouriteButton/FavouriteButton";
import VenuePicture from "../VenuePicture/VenuePicture";
import VenuePills from "../VenuePills/VenuePills";
import Facts from "./Facts";
import Ratings from "./Ratings";
import useStyles from "./styles";

/** A `venue` in a list. A tap opens it; a `note` says why it is there, and a `badge` joins its pills. */
const VenueCard = ({ venue, note, badge }) => {
  const styles = useStyles();
  const openVenue = useOpenVenue();
  return (
    <View style={styles.fill}>
      <Card
        edge
        testID="venue-card"
        onPress={() => openVenue(venue)}
        style={styles.fill}
      >
        <Row gap={10} style={styles.top}>
          <VenuePicture venue={venue} />
          <Stack gap={5} grow>
            <View>
              <Text
                variant="heading"
                numberOfLines={2}
                style={styles.besideHeart}
              >
                {venue.name}
              </Text>
              <Facts venue={venue} />
            </View>
            <VenuePills venue={venue} most={venue.perk ? 1 : 2}>
              <PerkPill venue={venue} />
              {badge}
            </VenuePills>
          </Stack>
        </Row>
        {Boolean(note) && <Text variant="small">{note}</Text>}
        <Ratings venue={venue} />
      </Card>
      <View style={styles.heart}>
        <FavouriteButton venue={venue} />
      </View>
    </View>
  );
};

export default memo(VenueCard);
