import { MAX_STARS } from "@morselway/rules/reviews/limits";
import { ASPECTS } from "@morselway/rules/reviews/vocabulary";
import { View } from "react-native";
import Card from "../../../../components/atoms/Card/Card";
import Row from "../../../../components/atoms/Row/Row";
import Stack from "../../../../components/atoms/Stack/Stack";
import Text from "../../../../components/atoms/Text/Text";
import useStyles from "./styles";

const Averages = ({ averages }) => {
  const styles = useStyles();
  return (
    <Card testID="averages">
      <Row gap={16}>
        {Object.entries(ASPECTS).map(([aspect, title]) => (
          <Stack key={aspect} gap={2} grow accessible>
            <Text variant="small" tone="muted">
              {title}
            </Text>
            <Text variant="title">{averages[aspect].toFixed(1)}</Text>
            <View style={styles.track}>
              <View
                style={[
                  styles.fill,
                  { width: `${(100 * averages[aspect]) / MAX_STARS}%` },
                ]}
              />
            </View>
          </Stack>
        ))}
      </Row>
    </Card>
  );
};

export default Averages;
