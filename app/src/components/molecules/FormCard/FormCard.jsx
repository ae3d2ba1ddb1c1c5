import Card from "../../atoms/Card/Card";
import IconTile from "../../atoms/IconTile/IconTile";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import useStyles from "./styles";

/** A short form under an `icon`, a `title` and a `text`. It is low enough to stay above the keyboard. */
const FormCard = ({ icon, title, text, children }) => {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row gap={10}>
        <IconTile icon={icon} />
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
      </Row>
      <Text tone="muted">{text}</Text>
      {children}
    </Card>
  );
};

export default FormCard;
