import { describeLeg, joinFacts } from "@morselway/rules/routes/wording";
import { describeOpenState } from "@morselway/rules/venues/hoursText";
import Card from "../../../components/atoms/Card/Card";
import PerkPill from "../../../components/atoms/PerkPill/PerkPill";
import Pill from "../../../components/atoms/Pill/Pill";
import Row from "../../../components/atoms/Row/Row";
import SectionTitle from "../../../components/atoms/SectionTitle/SectionTitle";
import Text from "../../../components/atoms/Text/Text";
import Directions from "../../../components/molecules/Directions/Directions";
import VenueRow from "../../../components/molecules/VenueRow/VenueRow";
import useNow from "../../../utils/useNow";
import useOpenVenue from "../../../utils/useOpenVenue";

const HOURS_TONES = { open: "verified", closed: "danger", unknown: "muted" };

const NextStop = ({ route, stop }) => {
  const openVenue = useOpenVenue();
  const { venue, leg, from } = stop;
  const { state, label, detail } = describeOpenState(venue, useNow());

  return (
    <Card edge testID="next-stop">
      <SectionTitle>Next stop</SectionTitle>
      <VenueRow
        venue={venue}
        aria-live="polite"
        onPress={() => openVenue(venue)}
      />
      <Row wrap gap={6}>
        <Pill
          icon="time-outline"
          tone={HOURS_TONES[state]}
          title={joinFacts(label, detail)}
        />
        <PerkPill venue={venue} />
      </Row>
      {leg && (
        <Text variant="small" bold>
          From {from.venue.name}: {describeLeg(leg)}
        </Text>
      )}
      <Directions route={route} stop={stop} />
    </Card>
  );
};

export default NextStop;
