import Card from "../../../components/atoms/Card/Card";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import { openDirections } from "../../../device/directions";
import { openLink } from "../../../device/openLink";
import Hours from "./Hours";

// "+49 (0)241" is dialled without its 0.
const dialled = (phone) =>
  phone.replace(/^(\+\d+\s*)\(0\)/, "$1").replace(/[^\d+]/g, "");

const siteName = (website) => new URL(website).hostname.replace(/^www\./, "");

const Practicalities = ({ venue }) => {
  const { address, district, city, phone, website } = venue;
  return (
    <Card>
      <Hours venue={venue} />
      <ListRow
        icon="location-outline"
        role="link"
        title={address ?? "Find it on the map"}
        detail={district ?? city}
        onPress={() => openDirections(venue)}
      />
      {phone && (
        <ListRow
          icon="call-outline"
          role="link"
          title={phone}
          onPress={() => openLink(`tel:${dialled(phone)}`)}
        />
      )}
      {website && (
        <ListRow
          icon="globe-outline"
          role="link"
          title={siteName(website)}
          onPress={() => openLink(website)}
        />
      )}
    </Card>
  );
};

export default Practicalities;
