import ListRow from "../ListRow/ListRow";
import VenuePicture from "../VenuePicture/VenuePicture";

/** A ListRow that tells one `venue` from its namesakes: picture, name and address. */
const VenueRow = ({ venue, ...props }) => (
  <ListRow
    leading={<VenuePicture venue={venue} size={46} />}
    title={venue.name}
    detail={venue.address ?? venue.district ?? venue.city}
    {...props}
  />
);

export default VenueRow;
