import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import Screen from "../../../components/molecules/Screen/Screen";
import { useChat } from "../../../store/assistant/chat";
import { selectConfig } from "../../../store/config";
import ClearButton from "./ClearButton";
import Composer from "./Composer";
import Conversation from "./Conversation";
import OtherWays, { OTHER_WAYS } from "./OtherWays";
import useAsking from "./useAsking";
import Welcome from "./Welcome";

const ChatOff = () => (
  <Screen title="Ask">
    <EmptyState
      icon="chatbubble-ellipses-outline"
      title="Chat is off"
      text="This Morselway has no assistant set up. Here are two other ways to decide."
    />
    <OtherWays />
  </Screen>
);

const Chat = () => {
  const navigation = useNavigation();
  const chat = useChat();
  const asking = useAsking();
  const messages = chat.currentData ?? [];
  const hasBegun = messages.length > 0 || asking.unanswered !== null;

  const actions = hasBegun && (
    <>
      {OTHER_WAYS.map(({ screen, icon, title }) => (
        <IconButton
          key={screen}
          glass
          icon={icon}
          label={title}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
      <ClearButton
        disabled={asking.isThinking}
        onCleared={asking.forgetUnanswered}
      />
    </>
  );
  return (
    <Screen
      title="Ask"
      actions={actions}
      fixed={hasBegun}
      footer={<Composer asking={asking} />}
    >
      {hasBegun ? (
        <Conversation messages={messages} asking={asking} />
      ) : (
        <Welcome chat={chat} onAsk={asking.ask} />
      )}
    </Screen>
  );
};

const Ask = () =>
  useSelector(selectConfig)?.assistant === false ? <ChatOff /> : <Chat />;

export default Ask;
