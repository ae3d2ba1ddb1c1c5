import { REPORT_REASONS } from "@morselway/rules/reports/schemas";
import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Notice from "../../../components/molecules/Notice/Notice";
import ReviewBody from "../../../components/molecules/ReviewBody/ReviewBody";
import { ACTIONS, actionsFor } from "./actions";
import useStyles from "./styles";

const Complaints = ({ complaints }) => {
  const styles = useStyles();
  return Object.entries(REPORT_REASONS).map(([reason, title]) => {
    const alike = complaints.filter((complaint) => complaint.reason === reason);
    if (alike.length === 0) return null;
    const notes = new Set(alike.map(({ note }) => note).filter(Boolean));
    return (
      <Stack key={reason} gap={2} style={styles.complaint}>
        <Text variant="small" tone="perk" bold>
          {alike.length > 1 ? `${title} · ${alike.length} reports` : title}
        </Text>
        {[...notes].map((note) => (
          <Text key={note} variant="small" tone="perk">
            “{note}”
          </Text>
        ))}
      </Stack>
    );
  });
};

const ReportCard = ({ report, onDecide }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { authorName, review, route } = report;
  return (
    <Card edge testID="report">
      {review ? (
        <>
          <ListRow
            icon="chatbox-outline"
            title={review.venueName}
            detail={`Review by ${authorName}`}
            onPress={() =>
              navigation.navigate("VenueDetail", { id: review.venueId })
            }
          />
          <ReviewBody review={review} />
        </>
      ) : (
        <ListRow
          icon="trail-sign-outline"
          title={route.title}
          detail={`Route in ${route.district} by ${authorName}`}
          onPress={() => navigation.navigate("RouteDetail", { id: route.id })}
        />
      )}
      <Complaints complaints={report.complaints} />
      {report.mine ? (
        <Notice text="You wrote this, so another editor must decide." />
      ) : (
        <Row wrap>
          {actionsFor(report).map((action) => (
            <Button
              key={action}
              compact
              variant="outline"
              title={ACTIONS[action].title}
              style={styles.action}
              onPress={() => onDecide(action)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
};

export default ReportCard;
