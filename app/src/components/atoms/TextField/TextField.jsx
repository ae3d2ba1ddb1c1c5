import { TextInput } from "react-native";
import { useTheme } from "../../../theme/ThemeProvider";
import FieldError from "../FieldError/FieldError";
import Stack from "../Stack/Stack";
import Text from "../Text/Text";
import useStyles from "./styles";

/** A TextInput under its `label`, with its `error` or else its `hint` below. */
const TextField = ({ label, error, hint, style, ...props }) => {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <Stack gap={6}>
      <Text variant="small" bold aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        // iOS lifts a multiline field above the keyboard only if it grows rather than scrolls.
        scrollEnabled={!props.multiline}
        placeholderTextColor={colours.muted}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          error && styles.invalid,
          style,
        ]}
        {...props}
      />
      <FieldError>{error}</FieldError>
      {!error && Boolean(hint) && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
};

export default TextField;
