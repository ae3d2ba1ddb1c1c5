import { CARD_REFRESH_SECONDS } from "@morselway/rules/perks/card";
import { ActivityIndicator, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import Icon from "../../../components/atoms/Icon/Icon";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import { useTheme } from "../../../theme/ThemeProvider";
import CountdownRing from "./CountdownRing";
import useStyles, { CODE_POINTS } from "./styles";
import useCardCode from "./useCardCode";

// Readers need four clear modules around the code's 33.
const QUIET_SHARE = 4 / 33;
const CORNER_ROOM = 12;

const describe = ({ secondsLeft, isExpired, isCutOff }) => {
  if (isCutOff && isExpired)
    return {
      icon: "cloud-offline",
      text: "Connect to refresh",
      isWarning: true,
    };
  if (isCutOff)
    return { icon: "checkmark-circle", text: "This code still works" };
  if (secondsLeft === 0) return { icon: "sync", text: "Getting a new code" };
  return {
    icon: "time-outline",
    text: `New code in ${Math.ceil(secondsLeft)} s`,
  };
};

/** The QR code, dark on white in either theme, inside its countdown. */
const CodeTile = ({ isInFront }) => {
  const styles = useStyles();
  const { colours, size } = useTheme();
  const code = useCardCode(isInFront);
  const { icon, text, isWarning } = describe(code);
  const side = size(CODE_POINTS);
  // While a new code is on its way, showing the old one would only earn a refusal.
  const isWaiting = code.isExpired && !code.isCutOff;

  return (
    <Stack gap={10} style={styles.code}>
      <CountdownRing
        around={side + CORNER_ROOM}
        share={code.isCutOff ? 0 : code.secondsLeft / CARD_REFRESH_SECONDS}
      >
        <View style={styles.tile}>
          {isWaiting && (
            <ActivityIndicator
              aria-label="Loading"
              size="large"
              color={colours.solid.brand}
            />
          )}
          {!isWaiting && !code.token && (
            <Icon name="qr-code-outline" tone="control" size={72} />
          )}
          {!isWaiting && code.token && (
            <View accessible role="img" aria-label="Your member QR code">
              <QRCode
                value={code.token}
                size={side}
                quietZone={side * QUIET_SHARE}
                color={colours.night}
                backgroundColor={colours.white}
              />
            </View>
          )}
        </View>
      </CountdownRing>
      <Row gap={6} style={[styles.badge, isWarning && styles.warning]}>
        <Icon name={icon} tone="white" size={15} />
        <Text
          variant="small"
          tone="white"
          bold
          role={isWarning ? "alert" : undefined}
          style={styles.figures}
        >
          {text}
        </Text>
      </Row>
    </Stack>
  );
};

export default CodeTile;
