import { MAX_STARS } from "@morselway/rules/reviews/limits";
import { countOf } from "@morselway/rules/venueWording";
import FieldError from "../../../components/atoms/FieldError/FieldError";
import Icon from "../../../components/atoms/Icon/Icon";
import Row from "../../../components/atoms/Row/Row";
import Text from "../../../components/atoms/Text/Text";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import useStyles from "./styles";

const CHOICES = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

const StarRow = ({ title, stars, error, onChange }) => {
  const styles = useStyles();
  return (
    <>
      <Row spread wrap gap={0}>
        <Text variant="label">{title}</Text>
        <Row gap={0} role="radiogroup" aria-label={title}>
          {CHOICES.map((choice) => (
            <Touchable
              key={choice}
              role="radio"
              label={`${title}: ${countOf(choice, "star")}`}
              aria-checked={choice === stars}
              style={styles.star}
              onPress={() => onChange(choice)}
            >
              <Icon
                size={28}
                name={choice <= stars ? "star" : "star-outline"}
                tone={choice <= stars ? "star" : "control"}
              />
            </Touchable>
          ))}
        </Row>
      </Row>
      <FieldError>{error}</FieldError>
    </>
  );
};

export default StarRow;
