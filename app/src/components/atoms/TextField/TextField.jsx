import { TextInput } from "react-native";
import { useTheme } from "../../../theme/ThemeProvider";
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
        placeholderTextColor={colours.muted}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          error && styles.invalid,
          style,
        ]}
        {...props}
      />
      {Boolean(error || hint) && (
        <Text
          variant="caption"
          tone={error ? "danger" : "muted"}
          role={error ? "alert" : undefined}
        >
          {error || hint}
        </Text>
      )}
    </Stack>
  );
};

export default TextField;
