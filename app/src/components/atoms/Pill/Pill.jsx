import { useTheme } from "../../../theme/ThemeProvider";
import Icon from "../Icon/Icon";
import Row from "../Row/Row";
import Text from "../Text/Text";
import useStyles from "./styles";

/** A small tinted label. tone: brand, verified, perk, danger or muted. */
const Pill = ({ title, icon, tone = "brand" }) => {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <Row gap={4} style={[styles.pill, { backgroundColor: colours.tint[tone] }]}>
      {icon && <Icon name={icon} tone={tone} size={13} />}
      <Text variant="caption" tone={tone} bold numberOfLines={1}>
        {title}
      </Text>
    </Row>
  );
};

export default Pill;
