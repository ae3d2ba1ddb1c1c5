import { useSelector } from "react-redux";
import { selectIsOnline } from "../../../store/connection";
import Icon from "../../atoms/Icon/Icon";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import useStyles from "./styles";

const OfflineBanner = () => {
  const styles = useStyles();
  if (useSelector(selectIsOnline)) return null;
  return (
    <Row role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" tone="perk" size={16} />
      <Text variant="caption" tone="perk" bold>
        You&apos;re offline. What you saved is still here.
      </Text>
    </Row>
  );
};

export default OfflineBanner;
