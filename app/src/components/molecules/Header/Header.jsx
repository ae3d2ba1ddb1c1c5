import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Gradient from "../../atoms/Gradient/Gradient";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import BackButton from "../BackButton/BackButton";
import useStyles from "./styles";

/**
 * The gradient bar: a `title` (text, or an element of your own), glass `actions` at the right,
 * and `children` below. Outside the tabs it starts with a `back` button.
 */
const Header = ({ title, actions, back = true, children }) => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <Gradient style={[styles.ground, { paddingTop: top }]}>
      <Stack gap={10} style={styles.content}>
        <Row style={styles.bar}>
          {back && !isInTab && <BackButton />}
          <Stack grow>
            {typeof title === "string" ? (
              <Text
                variant={isInTab ? "display" : "title"}
                tone="white"
                role="heading"
                numberOfLines={2}
              >
                {title}
              </Text>
            ) : (
              title
            )}
          </Stack>
          {actions}
        </Row>
        {children}
      </Stack>
    </Gradient>
  );
};

export default Header;
