import { useRef } from "react";
import { ActivityIndicator, ScrollView } from "react-native";
import Chip from "../../../components/atoms/Chip/Chip";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import Notice from "../../../components/molecules/Notice/Notice";
import { useTheme } from "../../../theme/ThemeProvider";
import Message from "./Message";
import useStyles from "./styles";

const FOLLOW_UPS = ["Something cheaper", "Closer", "Anything else?"];

const Thinking = () => {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <Row style={[styles.bubble, styles.reply]}>
      <ActivityIndicator color={colours.brand} aria-hidden />
      <Text tone="muted">Thinking…</Text>
    </Row>
  );
};

const Unanswered = ({ text, error, onRetry }) => (
  <>
    <Message message={{ role: "user", text }} />
    {error ? (
      <Notice
        tone="danger"
        icon="alert-circle"
        text={error.message}
        action={
          error.status === 429
            ? null
            : { title: "Retry", onPress: () => onRetry(text) }
        }
      />
    ) : (
      <Thinking />
    )}
  </>
);

const toMessage = (message) => <Message key={message.id} message={message} />;

/** Rests with the latest question at the top, so that its reply is read from the start. */
const Conversation = ({ messages, asking: { unanswered, ask } }) => {
  const styles = useStyles();
  const scroller = useRef(null);
  const earlierHeight = useRef(0);
  const latestFrom = unanswered ? messages.length : -2;

  const showLatest = () =>
    scroller.current?.scrollTo({ y: earlierHeight.current, animated: false });
  const measureEarlier = ({ nativeEvent }) => {
    earlierHeight.current = nativeEvent.layout.height;
    showLatest();
  };

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={showLatest}
      contentContainerStyle={styles.conversation}
    >
      <Stack onLayout={measureEarlier}>
        {messages.slice(0, latestFrom).map(toMessage)}
      </Stack>
      <Stack role="log">
        {unanswered ? (
          <Unanswered {...unanswered} onRetry={ask} />
        ) : (
          messages.slice(latestFrom).map(toMessage)
        )}
      </Stack>
      {!unanswered && messages.at(-1).venues.length > 0 && (
        <Row wrap style={styles.chips}>
          {FOLLOW_UPS.map((text) => (
            <Chip key={text} title={text} onPress={() => ask(text)} />
          ))}
        </Row>
      )}
    </ScrollView>
  );
};

export default Conversation;
