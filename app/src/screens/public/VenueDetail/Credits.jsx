import Row from "../../../components/atoms/Row/Row";
import Text from "../../../components/atoms/Text/Text";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import { openLink } from "../../../device/openLink";
import useStyles from "./styles";

const Credit = ({ text, url }) => {
  const words = (
    <Text variant="caption" tone={url ? "brand" : "muted"}>
      {text}
    </Text>
  );
  if (!url) return words;
  return (
    <Touchable role="link" onPress={() => openLink(url)}>
      {words}
    </Touchable>
  );
};

const Credits = ({ venue }) => {
  const styles = useStyles();
  const authors = venue.photoCredits
    .flat()
    .map(({ text, url }) => ({ text: `Photo: ${text}`, url }));
  const byText = new Map(
    [...venue.credits, ...authors].map((credit) => [credit.text, credit]),
  );
  return (
    <Row wrap style={styles.credits}>
      {[...byText.values()].map((credit) => (
        <Credit key={credit.text} {...credit} />
      ))}
    </Row>
  );
};

export default Credits;
