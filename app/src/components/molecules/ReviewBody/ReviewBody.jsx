import { ASPECTS } from "@morselway/rules/reviews/vocabulary";
import { Fragment } from "react";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";

/** A `review`'s stars and words. */
const ReviewBody = ({ review }) => (
  <Stack gap={4}>
    <Text variant="small" tone="muted">
      {Object.entries(ASPECTS).map(([aspect, title], index) => (
        <Fragment key={aspect}>
          {index > 0 && " · "}
          {title}{" "}
          <Text variant="small" bold>
            {review[aspect]}
          </Text>
        </Fragment>
      ))}
    </Text>
    {review.text !== "" && <Text>{review.text}</Text>}
  </Stack>
);

export default ReviewBody;
