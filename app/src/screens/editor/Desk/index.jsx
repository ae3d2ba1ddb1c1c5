import Card from "../../../components/atoms/Card/Card";
import Icon from "../../../components/atoms/Icon/Icon";
import Pill from "../../../components/atoms/Pill/Pill";
import Row from "../../../components/atoms/Row/Row";
import SectionTitle from "../../../components/atoms/SectionTitle/SectionTitle";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Notice from "../../../components/molecules/Notice/Notice";
import Screen from "../../../components/molecules/Screen/Screen";
import { useDeskCountsQuery } from "../../../store/reviews/desk";

const Waiting = ({ count }) => (
  <Row gap={4}>
    {count !== undefined && (
      <Pill
        title={count > 0 ? `${count} waiting` : "All clear"}
        tone={count > 0 ? "perk" : "verified"}
      />
    )}
    <Icon name="chevron-forward" tone="muted" size={18} />
  </Row>
);

const Desk = ({ navigation }) => {
  const {
    data: waiting,
    error,
    refetch,
  } = useDeskCountsQuery(undefined, {
    refetchOnMountOrArgChange: true,
    refetchOnFocus: true,
  });
  const goTo = (screen) => () => navigation.navigate(screen);

  return (
    <Screen title="Editors' desk">
      {error && (
        <Notice
          tone="danger"
          icon="alert-circle"
          text={error.message}
          action={{ title: "Try again", onPress: () => refetch() }}
        />
      )}
      <SectionTitle>Queues</SectionTitle>
      <Card edge>
        <ListRow
          icon="receipt-outline"
          tone="verified"
          title="Receipts"
          detail="Verify or reject"
          onPress={goTo("ReceiptQueue")}
        >
          <Waiting count={waiting?.receipts} />
        </ListRow>
        <ListRow
          icon="flag-outline"
          tone="perk"
          title="Reports"
          detail="Reviews and routes"
          onPress={goTo("Reports")}
        >
          <Waiting count={waiting?.reports} />
        </ListRow>
      </Card>
      <SectionTitle>Manage</SectionTitle>
      <Card>
        <ListRow
          icon="storefront-outline"
          title="Venues"
          detail="Add a place, or correct one"
          onPress={goTo("VenueSearch")}
        />
        <ListRow
          icon="gift-outline"
          title="Member businesses"
          detail="Perks and staff"
          onPress={goTo("Members")}
        />
        <ListRow
          icon="trail-sign-outline"
          title="Curated routes"
          detail="Build a route, then publish it from its page"
          onPress={() => navigation.popTo("Home", { screen: "Routes" })}
        />
      </Card>
    </Screen>
  );
};

export default Desk;
