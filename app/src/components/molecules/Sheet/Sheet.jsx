import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import IconButton from "../../atoms/IconButton/IconButton";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import Overlay from "../Overlay/Overlay";
import useStyles from "./styles";

/** A bottom sheet, open while it is rendered. Its children scroll; `footer` stays. */
const Sheet = ({ title, onClose, footer, tall, children }) => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} style={styles.overlay}>
      <View
        style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom }]}
      >
        <Row spread style={styles.top}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && (
          <Stack gap={8} style={styles.footer}>
            {footer}
          </Stack>
        )}
      </View>
    </Overlay>
  );
};

export default Sheet;
