import Card from "../../../components/atoms/Card/Card";
import Icon from "../../../components/atoms/Icon/Icon";
import StopNumber from "../../../components/atoms/StopNumber/StopNumber";
import ListRow from "../../../components/molecules/ListRow/ListRow";

export const STATE_TONES = {
  visited: "verified",
  next: "brand",
  ahead: "muted",
  closed: "muted",
};

const STATE_LABELS = { visited: "Visited", next: "Next", closed: "Closed" };

const Checklist = ({ stops, onMark }) => (
  <Card>
    {stops.map(({ venue, order, state }) => {
      const isVisited = state === "visited";
      return (
        <ListRow
          key={venue.id}
          role="checkbox"
          aria-checked={isVisited}
          disabled={state === "closed"}
          leading={<StopNumber order={order} tone={STATE_TONES[state]} />}
          title={venue.name}
          detail={STATE_LABELS[state]}
          onPress={() => onMark(venue.id, !isVisited)}
        >
          <Icon
            name={isVisited ? "checkmark-circle" : "ellipse-outline"}
            tone={isVisited ? "verified" : "control"}
            size={24}
          />
        </ListRow>
      );
    })}
  </Card>
);

export default Checklist;
