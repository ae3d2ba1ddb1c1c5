import { useIsFocused } from "@react-navigation/native";
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useStyles from "./styles";

/** Dims the app behind a sheet or dialog. A tap outside, Escape or Android's back calls `onClose`. */
const Overlay = ({ label, onClose, style, children }) => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  // A link, an alert or a lapsed session can open a screen, and a Modal would stay above that too.
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, { paddingTop: top + 24 }, style]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
};

export default Overlay;
