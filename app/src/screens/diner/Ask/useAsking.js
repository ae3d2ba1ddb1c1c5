import { questionInput } from "@morselway/rules/assistant";
import { fieldErrors } from "@morselway/rules/input";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";
import { useSelector } from "react-redux";
import { selectLastUser } from "../../../store/account/session";
import { useAskMutation } from "../../../store/assistant/chat";
import { selectCentre } from "../../../store/discovery/place";
import { showError } from "../../../utils/toast";
import useAfterSignIn from "../../../utils/useAfterSignIn";

/** The question being typed, and the one `unanswered`: `{text, error}` while it is out or has failed. */
const useAsking = () => {
  const navigation = useNavigation();
  const centre = useSelector(selectCentre);
  const [post, { isLoading, error, reset }] = useAskMutation();
  const [typed, setTyped] = useState("");
  const [sent, setSent] = useState(null);

  // A guest's words carry over into their account, but an account's leave with it.
  const userId = useSelector(selectLastUser)?.id;
  const [typistId, setTypistId] = useState(userId);
  if (userId !== typistId) {
    setTypistId(userId);
    if (typistId) setTyped("");
  }

  const send = useAfterSignIn("Sign in to ask the assistant.", async (text) => {
    Keyboard.dismiss();
    setSent(text);
    if (text === typed) setTyped("");
    const { data: reply, error: failure } = await post({ text, ...centre });
    if (reply) AccessibilityInfo.announceForAccessibility(reply.text);
    if (failure?.code !== "offline") return;
    showError("The assistant needs a connection. Your question is still here.");
    setTyped((typedSince) => `${text} ${typedSince}`.trim());
    reset();
  });

  return {
    typed,
    setTyped,
    typingError:
      typed.trim() && fieldErrors(questionInput, { text: typed }).text,
    unanswered: isLoading || error ? { text: sent, error } : null,
    isThinking: isLoading,
    ask: (text) => (centre ? send(text) : navigation.navigate("ChoosePlace")),
    forgetUnanswered: reset,
  };
};

export default useAsking;
