import { TextInput } from "react-native";
import { useTheme } from "../../../theme/ThemeProvider";
import Icon from "../../atoms/Icon/Icon";
import IconButton from "../../atoms/IconButton/IconButton";
import Row from "../../atoms/Row/Row";
import useStyles from "./styles";

/** A search box named by its `placeholder`. `children` sit at its right end. */
const SearchField = ({
  value,
  onChangeText,
  placeholder,
  children,
  ...props
}) => {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <Row gap={0} style={styles.field}>
      <Icon name="search-outline" tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colours.muted}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={80}
        style={styles.input}
        {...props}
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          onPress={() => onChangeText("")}
        />
      )}
      {children}
    </Row>
  );
};

export default SearchField;
