import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useSelector } from "react-redux";
import Button from "../../../../components/atoms/Button/Button";
import Card from "../../../../components/atoms/Card/Card";
import SectionTitle from "../../../../components/atoms/SectionTitle/SectionTitle";
import ListRow from "../../../../components/molecules/ListRow/ListRow";
import LoadFailure from "../../../../components/molecules/LoadFailure/LoadFailure";
import OwnReviewCard from "../../../../components/molecules/OwnReviewCard/OwnReviewCard";
import QueryState from "../../../../components/molecules/QueryState/QueryState";
import ReportSheet from "../../../../components/molecules/ReportSheet/ReportSheet";
import { selectUser } from "../../../../store/account/session";
import { loadedRows } from "../../../../store/api";
import { useReviewStandingQuery } from "../../../../store/reviews/reviewsApi";
import useAfterSignIn from "../../../../utils/useAfterSignIn";
import { useVenueReviewsInfiniteQuery } from "./api";
import Averages from "./Averages";
import ReviewCard from "./ReviewCard";

const FRESH = { refetchOnMountOrArgChange: true };

/** The diner's own review, while others can't see it. */
const Unpublished = ({ venue }) => {
  const review = useReviewStandingQuery(venue.id, FRESH).currentData?.review;
  if (!review || (review.status === "verified" && !review.hiddenReason))
    return null;
  return (
    <>
      <SectionTitle>Your review</SectionTitle>
      <OwnReviewCard review={review} />
    </>
  );
};

const Reviews = ({ venue }) => {
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const [reported, setReported] = useState(null);
  const query = useVenueReviewsInfiniteQuery(venue.id, FRESH);
  const reviews = loadedRows(query, "reviews");
  const averages = query.currentData?.pages[0].averages;

  const report = useAfterSignIn(
    "Sign in to report a review or block its author.",
    ({ id, authorName }) => setReported({ reviewId: id, authorName }),
  );

  return (
    <>
      {user && <Unpublished venue={venue} />}
      <SectionTitle>Verified reviews</SectionTitle>
      {averages && <Averages averages={averages} />}
      {reviews.map((review) => (
        <ReviewCard
          key={review.id}
          review={review}
          onReport={() => report(review)}
        />
      ))}
      {query.currentData && reviews.length === 0 && (
        <Card>
          <ListRow
            icon="receipt-outline"
            tone="verified"
            title="Eaten here?"
            detail="Keep your receipt and tell others how it was."
            onPress={() =>
              navigation.navigate("WriteReview", { venueId: venue.id })
            }
          />
        </Card>
      )}
      {query.isError ? (
        <LoadFailure what="The reviews" query={query} />
      ) : (
        !query.currentData && <QueryState query={query} />
      )}
      {query.hasNextPage && !query.isError && (
        <Button
          title="More reviews"
          variant="outline"
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
      <ReportSheet subject={reported} onClose={() => setReported(null)} />
    </>
  );
};

export default Reviews;
