import Stack from "../Stack/Stack";
import useStyles from "./styles";

/** A Stack on its side. `wrap` flows onto more lines; `spread` pushes the ends apart. */
const Row = ({ gap = 8, wrap, spread, style, ...props }) => {
  const styles = useStyles();
  return (
    <Stack
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...props}
    />
  );
};

export default Row;
