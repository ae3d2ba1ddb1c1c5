import { THEMES } from "@morselway/rules/routes/themes";
import Card from "../../../components/atoms/Card/Card";
import Icon from "../../../components/atoms/Icon/Icon";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import useStyles from "./styles";

const OUTINGS = [
  {
    theme: "day_to_night",
    icon: "partly-sunny-outline",
    detail: "From coffee to drinks",
  },
  {
    theme: "gourmet",
    icon: "restaurant-outline",
    detail: "A table for each course",
  },
  { theme: "cafe_crawl", icon: "cafe-outline", detail: "Cups and cake" },
  { theme: "evening_out", icon: "wine-outline", detail: "Dinner and bars" },
];

const OutingChoice = ({ value, onChange }) => {
  const styles = useStyles();
  return (
    <Row
      wrap
      gap={10}
      role="radiogroup"
      aria-label="Kind of outing"
      style={styles.outings}
    >
      {OUTINGS.map(({ theme, icon, detail }) => (
        <Card
          key={theme}
          role="radio"
          aria-checked={theme === value}
          onPress={() => onChange(theme)}
          style={[styles.outing, theme === value && styles.chosen]}
        >
          <Row spread>
            <IconTile icon={icon} />
            {theme === value && (
              <Icon name="checkmark-circle" tone="brand" size={22} />
            )}
          </Row>
          <Stack gap={0}>
            <Text variant="label">{THEMES[theme]}</Text>
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          </Stack>
        </Card>
      ))}
    </Row>
  );
};

export default OutingChoice;
