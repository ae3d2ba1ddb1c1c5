import { ScrollView } from "react-native";
import Button from "../../atoms/Button/Button";
import EmptyState from "../EmptyState/EmptyState";
import Overlay from "../Overlay/Overlay";
import useStyles from "./styles";

/** Asks before something that is hard to undo. Open while it is rendered; `danger` turns it red. */
const ConfirmDialog = ({
  icon = "help-circle-outline",
  title,
  text,
  confirmTitle,
  cancelTitle = "Cancel",
  danger,
  busy,
  onConfirm,
  onCancel,
}) => {
  const styles = useStyles();
  return (
    <Overlay label={title} onClose={onCancel} style={styles.overlay}>
      <ScrollView style={styles.dialog}>
        <EmptyState
          icon={icon}
          tone={danger ? "danger" : "brand"}
          title={title}
          text={text}
          action={{
            title: confirmTitle,
            variant: danger ? "danger" : "primary",
            busy,
            onPress: onConfirm,
          }}
        >
          <Button title={cancelTitle} variant="plain" onPress={onCancel} />
        </EmptyState>
      </ScrollView>
    </Overlay>
  );
};

export default ConfirmDialog;
