import { toRadians } from "@morselway/rules/geo";
import { sliceDegrees } from "@morselway/rules/wheel";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Path, Svg } from "react-native-svg";
import Icon from "../../../components/atoms/Icon/Icon";
import Text from "../../../components/atoms/Text/Text";
import { useTheme } from "../../../theme/ThemeProvider";
import useStyles from "./styles";

const TWO_LINE_DEGREES = 45;
const FILLS = ["brand", "sky", "verified", "perk", "danger", "violet"];

// The last slice touches the first, so it may not start the colours again.
const fillOf = (index, count) =>
  index === count - 1 && index % FILLS.length === 0
    ? "muted"
    : FILLS[index % FILLS.length];

const onRim = (degrees) =>
  [Math.sin(toRadians(degrees)), -Math.cos(toRadians(degrees))]
    .map((part) => (100 * part).toFixed(2))
    .join(" ");

const slicePath = (from, to) =>
  `M0 0 L${onRim(from)} A100 100 0 0 1 ${onRim(to)} Z`;

/** `venues` clockwise from the top, turned by `rotation`. Once there is a `winner`, the rest fade. */
const Disc = ({ venues, rotation, winner }) => {
  const styles = useStyles();
  const { colours } = useTheme();
  const turned = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get()}deg` }],
  }));
  const slice = sliceDegrees(venues.length);

  return (
    <View
      accessible
      role="img"
      aria-label={`A wheel of ${venues.length} places`}
      style={styles.wheel}
    >
      <Animated.View testID="wheel-disc" style={[styles.disc, turned]}>
        <Svg viewBox="-100 -100 200 200" width="100%" height="100%">
          {venues.map(({ id }, index) => (
            <Path
              key={id}
              d={slicePath(index * slice, (index + 1) * slice)}
              fill={colours.solid[fillOf(index, venues.length)]}
              fillOpacity={winner && winner.id !== id ? 0.35 : 1}
              stroke={colours.card}
              strokeWidth={1.6}
            />
          ))}
        </Svg>
        {venues.map(({ id, name }, index) => (
          <View
            key={id}
            style={[
              StyleSheet.absoluteFill,
              styles.spoke,
              { transform: [{ rotate: `${(index + 0.5) * slice - 90}deg` }] },
            ]}
          >
            <Text
              variant="small"
              tone="white"
              bold
              numberOfLines={slice >= TWO_LINE_DEGREES ? 2 : 1}
              allowFontScaling={false}
              style={styles.name}
            >
              {name}
            </Text>
          </View>
        ))}
      </Animated.View>
      <View style={styles.hub}>
        <Icon name="restaurant" tone="brand" size={26} />
      </View>
      <View testID="wheel-pointer" style={styles.pointer}>
        <Svg viewBox="0 0 30 30" width="100%" height="100%">
          <Path
            d="M3 2 H27 L15 27 Z"
            fill={colours.ink}
            stroke={colours.card}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
};

export default Disc;
