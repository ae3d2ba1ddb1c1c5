import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import Icon from "../../atoms/Icon/Icon";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import useStyles from "./styles";

const Message = ({ type, text1, isVisible }) => {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <Row role="alert" style={[styles.toast, styles[type]]}>
      <Icon
        name={type === "error" ? "alert-circle" : "checkmark-circle"}
        tone="white"
      />
      <Text variant="small" tone="white" bold>
        {text1}
      </Text>
    </Row>
  );
};

const renderMessage = (toast) => <Message {...toast} />;

/** Where `showError` and `showNotice` appear. */
const Toasts = () => {
  const { top } = useSafeAreaInsets();
  // Below the header, so that its buttons stay within reach.
  return (
    <Toast
      config={{ error: renderMessage, success: renderMessage }}
      topOffset={top + 76}
    />
  );
};

export default Toasts;
