import Gradient from "../Gradient/Gradient";
import Text from "../Text/Text";
import useStyles from "./styles";

const initialsOf = (name) =>
  name
    .split(" ", 2)
    .map(([first]) => first)
    .join("")
    .toUpperCase();

/** The initials of `name` on the brand gradient. */
const Avatar = ({ name, large }) => {
  const styles = useStyles();
  return (
    <Gradient
      direction="diagonal"
      style={[styles.avatar, large && styles.large]}
      aria-hidden
    >
      <Text
        variant={large ? "display" : "small"}
        tone="white"
        bold
        allowFontScaling={false}
      >
        {initialsOf(name)}
      </Text>
    </Gradient>
  );
};

export default Avatar;
