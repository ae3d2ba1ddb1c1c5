import Avatar from "../../../components/atoms/Avatar/Avatar";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Icon from "../../../components/atoms/Icon/Icon";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import useStyles from "./styles";

/** Who is at the till and what they may have, one tap from confirmed. */
const Offer = ({ scan: { offer, busy, confirm }, onCancel }) => {
  const styles = useStyles();
  return (
    <Card style={[styles.panel, styles.offer]}>
      <Row gap={12}>
        <Avatar name={offer.displayName} large />
        <Stack gap={2} grow>
          <Text variant="display" role="heading" aria-level={2}>
            {offer.displayName}
          </Text>
          <Text variant="small" tone="verified" bold>
            Member · {offer.usedToday} of {offer.perkLimitPerDay} used today
          </Text>
        </Stack>
      </Row>
      <Row gap={12} style={styles.perk}>
        <Icon name="gift" tone="perk" size={28} />
        <Text variant="title" tone="perk">
          {offer.perkText}
        </Text>
      </Row>
      <Stack gap={4}>
        <Button
          title="Confirm redemption"
          icon="checkmark"
          busy={busy}
          style={styles.confirm}
          onPress={confirm}
        />
        <Button
          title="Cancel"
          variant="plain"
          disabled={busy}
          onPress={onCancel}
        />
      </Stack>
    </Card>
  );
};

export default Offer;
