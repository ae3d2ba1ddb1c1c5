import { ActivityIndicator, ScrollView } from "react-native";
import Card from "../../../components/atoms/Card/Card";
import Text from "../../../components/atoms/Text/Text";
import { useTheme } from "../../../theme/ThemeProvider";
import Offer from "./Offer";
import useStyles from "./styles";
import Verdict from "./Verdict";

/** The scan in hand, over the foot of the camera's picture. */
const Outcome = ({ scan, onClear }) => {
  const styles = useStyles();
  const { colours } = useTheme();
  const { step } = scan;
  return (
    <ScrollView
      style={styles.outcome}
      contentContainerStyle={styles.outcomeContent}
    >
      {step === "checking" && (
        <Card style={styles.panel}>
          <ActivityIndicator aria-hidden size="large" color={colours.brand} />
          <Text variant="heading" centred>
            Checking the card
          </Text>
        </Card>
      )}
      {step === "eligible" && <Offer scan={scan} onCancel={onClear} />}
      {(step === "redeemed" || step === "refused") && (
        <Verdict scan={scan} onClear={onClear} />
      )}
    </ScrollView>
  );
};

export default Outcome;
