import { DAY_MS } from "@morselway/rules/venues/clock";
import Card from "../../../components/atoms/Card/Card";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import ReviewBody from "../../../components/molecules/ReviewBody/ReviewBody";
import { formatDay } from "../../../utils/formatDay";

const describeDate = ({ receiptDate, submittedOn }) => {
  const sent = `Review sent ${formatDay(submittedOn)}`;
  if (!receiptDate) return { title: "No date was read", detail: sent };

  const days = (Date.parse(submittedOn) - Date.parse(receiptDate)) / DAY_MS;
  const gap = days > 1 ? `, ${days} days later` : "";
  return {
    title: `Dated ${formatDay(receiptDate)} ${receiptDate.slice(0, 4)}`,
    detail: sent + gap,
  };
};

const describeVenue = ({ address, receiptNames, taxNumber }) =>
  [
    address ?? "Address unknown",
    receiptNames.length > 0 && `Also prints ${receiptNames.join(", ")}`,
    taxNumber && `Tax number ${taxNumber}`,
  ]
    .filter(Boolean)
    .join("\n");

/** What the photo has to prove: where, when and for whom. */
const Claim = ({ receipt }) => {
  const { venue, review } = receipt;
  return (
    <Card edge>
      <ListRow
        icon="storefront-outline"
        title={venue.name}
        detail={describeVenue(venue)}
      />
      <ListRow icon="calendar-outline" {...describeDate(receipt)} />
      <ListRow icon="person-outline" title={review.authorName} />
      <ReviewBody review={review} />
    </Card>
  );
};

export default Claim;
