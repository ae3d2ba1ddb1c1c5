import Button from "../../atoms/Button/Button";
import IconTile from "../../atoms/IconTile/IconTile";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import useStyles from "./styles";

/** A large `icon`, what is the matter, and what to do next. `action` holds a Button's props. */
const EmptyState = ({ icon, tone, title, text, action, children }) => {
  const styles = useStyles();
  return (
    <Stack style={styles.state}>
      <IconTile icon={icon} tone={tone} large />
      <Text variant="title" role="heading" aria-level={2} centred>
        {title}
      </Text>
      <Text tone="muted" centred>
        {text}
      </Text>
      <Stack gap={8} style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </Stack>
    </Stack>
  );
};

export default EmptyState;
