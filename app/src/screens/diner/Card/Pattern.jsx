import { memo } from "react";
import { View } from "react-native";
import Icon from "../../../components/atoms/Icon/Icon";
import useStyles from "./styles";

const MORSELS = [
  "pizza",
  "cafe",
  "fish",
  "ice-cream",
  "wine",
  "leaf",
  "nutrition",
  "restaurant",
  "beer",
  "fast-food",
  "egg",
];
const COLUMNS = 7;
const ROWS = 9;

/** Morsels scattered by the digits of the member's id, so that no two cards are alike. */
const Pattern = ({ memberId }) => {
  const styles = useStyles();
  const digits = [...memberId.replaceAll("-", "")].map((digit) =>
    parseInt(digit, 16),
  );
  const stride = 1 + (digits[0] % (MORSELS.length - 1));
  return (
    <View aria-hidden style={styles.pattern}>
      {Array.from({ length: COLUMNS * ROWS }, (_, cell) => {
        const row = Math.floor(cell / COLUMNS);
        const column = (cell % COLUMNS) + (row % 2) / 2;
        const digit = digits[cell % digits.length];
        const spot = {
          left: `${(column / (COLUMNS - 0.5)) * 100 - 1}%`,
          top: `${(row / ROWS) * 100}%`,
          transform: [{ rotate: `${(digit - 8) * 6}deg` }],
        };
        const morsel = MORSELS[(digits[1] + cell * stride) % MORSELS.length];
        return (
          <Icon
            key={cell}
            name={`${morsel}-outline`}
            tone="white"
            size={24 + (digit % 4) * 2}
            style={[styles.morsel, spot]}
          />
        );
      })}
    </View>
  );
};

export default memo(Pattern);
