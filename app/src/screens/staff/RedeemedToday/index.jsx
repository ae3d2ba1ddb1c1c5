import { formatMinutes, wallClock } from "@morselway/rules/venues/clock";
import Avatar from "../../../components/atoms/Avatar/Avatar";
import Card from "../../../components/atoms/Card/Card";
import Text from "../../../components/atoms/Text/Text";
import CardList from "../../../components/molecules/CardList/CardList";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Screen from "../../../components/molecules/Screen/Screen";
import { loadedRows } from "../../../store/api";
import { useRedeemedTodayInfiniteQuery } from "../../../store/perks/tillApi";

const RedeemedToday = () => {
  const query = useRedeemedTodayInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const { business, total } = query.currentData?.pages[0] ?? {};
  return (
    <Screen title="Redeemed today" fixed>
      <CardList
        singleColumn
        query={query}
        items={loadedRows(query, "redemptions")}
        sectionOf={() => `${total} at ${business.venue.name}`}
        renderItem={({ displayName, perkText, at }) => (
          <Card>
            <ListRow
              leading={<Avatar name={displayName} />}
              title={displayName}
              detail={perkText}
            >
              <Text variant="label" tone="muted">
                {formatMinutes(wallClock(business.venue, at).minutes)}
              </Text>
            </ListRow>
          </Card>
        )}
        empty={
          <EmptyState
            icon="receipt-outline"
            title="Nothing yet today"
            text="Scan a member's card and confirm their perk, and it will be listed here."
          />
        }
      />
    </Screen>
  );
};

export default RedeemedToday;
