import IconButton from "../../../components/atoms/IconButton/IconButton";
import CardList from "../../../components/molecules/CardList/CardList";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import OwnReviewCard from "../../../components/molecules/OwnReviewCard/OwnReviewCard";
import Screen from "../../../components/molecules/Screen/Screen";
import { loadedRows } from "../../../store/api";
import { useMyReviewsInfiniteQuery } from "./api";

const MyReviews = ({ navigation }) => {
  const query = useMyReviewsInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  const renderReview = (review) => (
    <OwnReviewCard review={review}>
      <ListRow
        title={review.venueName}
        detail={new Date(review.createdAt).toLocaleDateString("en-GB", {
          day: "numeric",
          month: "long",
          year: "numeric",
        })}
        onPress={() =>
          navigation.navigate("VenueDetail", { id: review.venueId })
        }
      />
    </OwnReviewCard>
  );
  const empty = (
    <EmptyState
      icon="receipt-outline"
      title="No reviews yet"
      text="Keep the receipt next time you eat out, then tap Review on the place's page."
      action={{
        title: "Find a place",
        onPress: () => navigation.popTo("Home", { screen: "Discover" }),
      }}
    />
  );
  return (
    <Screen
      fixed
      title="My reviews"
      actions={
        <IconButton
          glass
          icon="ban-outline"
          label="Blocked authors"
          onPress={() => navigation.navigate("BlockedAuthors")}
        />
      }
    >
      <CardList
        query={query}
        items={loadedRows(query, "reviews")}
        renderItem={renderReview}
        empty={empty}
      />
    </Screen>
  );
};

export default MyReviews;
