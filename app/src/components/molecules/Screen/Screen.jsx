import { KeyboardAvoidingView, ScrollView } from "react-native";
import { useTheme } from "../../../theme/ThemeProvider";
import useBottomInset from "../../../utils/useBottomInset";
import Stack from "../../atoms/Stack/Stack";
import Header from "../Header/Header";
import OfflineBanner from "../OfflineBanner/OfflineBanner";
import useStyles from "./styles";

/**
 * A whole screen, clear of the keyboard and the safe areas.
 * title, actions: for the usual Header; or pass a `header` of your own
 * fixed:  the children fill the screen and do their own scrolling (a list, a map)
 * wide:   lets scrolling content use a wide window
 * footer: stays at the bottom
 */
const Screen = ({
  title,
  actions,
  header = <Header title={title} actions={actions} />,
  fixed,
  wide,
  footer,
  children,
}) => {
  const styles = useStyles();
  const { gutter } = useTheme();
  const bottomInset = useBottomInset();
  const clearOfHomeBar = { paddingBottom: gutter + bottomInset };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so a footer needs no room for both.
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={styles.screen}
    >
      {header}
      <OfflineBanner />
      {fixed ? (
        <Stack gap={0} grow>
          {children}
        </Stack>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            wide && styles.wide,
            !footer && clearOfHomeBar,
          ]}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <Stack gap={8} style={[styles.footer, clearOfHomeBar]}>
          {footer}
        </Stack>
      )}
    </KeyboardAvoidingView>
  );
};

export default Screen;
