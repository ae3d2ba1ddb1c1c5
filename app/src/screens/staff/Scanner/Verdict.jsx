import Button from "../../../components/atoms/Button/Button";
import Icon from "../../../components/atoms/Icon/Icon";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import { useTheme } from "../../../theme/ThemeProvider";
import useStyles from "./styles";
import { verdictOn } from "./verdicts";

/** How a scan ended, large enough to read at arm's length. */
const Verdict = ({ scan, onClear }) => {
  const styles = useStyles();
  const { colours } = useTheme();
  const { title, text, icon, fill } = verdictOn(scan);
  return (
    <Stack
      gap={8}
      style={[styles.panel, { backgroundColor: colours.solid[fill] }]}
    >
      <Icon name={icon} tone="white" size={56} style={styles.middle} />
      <Text
        variant="display"
        tone="white"
        role="heading"
        aria-level={2}
        centred
        style={styles.headline}
      >
        {title}
      </Text>
      <Text tone="white" bold centred>
        {text}
      </Text>
      <Stack gap={8} style={styles.choices}>
        {scan.retry && (
          <Button
            title="Try again"
            icon="refresh"
            variant="outline"
            onPress={scan.retry}
          />
        )}
        <Button
          title={scan.held ? "Cancel" : "Ready for the next card"}
          variant="plain"
          tone="white"
          style={styles.glass}
          onPress={onClear}
        />
      </Stack>
    </Stack>
  );
};

export default Verdict;
