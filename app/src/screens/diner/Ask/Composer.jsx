import { useNavigation } from "@react-navigation/native";
import { TextInput } from "react-native";
import { useSelector } from "react-redux";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import Row from "../../../components/atoms/Row/Row";
import Notice from "../../../components/molecules/Notice/Notice";
import {
  selectCentre,
  selectLocationStatus,
} from "../../../store/discovery/place";
import { useTheme } from "../../../theme/ThemeProvider";
import useStyles from "./styles";

const Composer = ({
  asking: { typed, setTyped, typingError, isThinking, ask },
}) => {
  const styles = useStyles();
  const { colours } = useTheme();
  const navigation = useNavigation();
  const needsPlace = useSelector(
    (state) =>
      !selectCentre(state) && selectLocationStatus(state) !== "locating",
  );
  const canSend = typed.trim() !== "" && !typingError && !isThinking;
  const send = () => canSend && ask(typed);

  return (
    <>
      {needsPlace && (
        <Notice
          icon="location"
          text="Where shall we look?"
          action={{
            title: "Choose a place",
            onPress: () => navigation.navigate("ChoosePlace"),
          }}
        />
      )}
      {Boolean(typingError) && <Notice tone="danger" text={typingError} />}
      <Row>
        <TextInput
          aria-label="Your question"
          aria-invalid={Boolean(typingError)}
          placeholder="Ask where or what to eat"
          placeholderTextColor={colours.muted}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={send}
          enterKeyHint="send"
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          tone="white"
          label="Send"
          disabled={!canSend}
          onPress={send}
          style={styles.send}
        />
      </Row>
    </>
  );
};

export default Composer;
