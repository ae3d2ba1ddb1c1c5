import { Image } from "expo-image";
import { View } from "react-native";
import mark from "../../../assets/mark.png";
import Gradient from "../../../components/atoms/Gradient/Gradient";
import Icon from "../../../components/atoms/Icon/Icon";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import { useTheme } from "../../../theme/ThemeProvider";
import { formatMonth } from "../../../utils/formatDay";
import CodeTile from "./CodeTile";
import Pattern from "./Pattern";
import useStyles from "./styles";

const MemberCard = ({ user, perkCount, isInFront }) => {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View style={styles.lift}>
      <Gradient
        colours={[colours.solid.violet, ...colours.gradient]}
        direction="diagonal"
        testID="member-card"
        style={styles.card}
      >
        <Pattern memberId={user.id} />
        <Row spread style={styles.top}>
          <Row gap={4}>
            <View aria-hidden>
              <Image source={mark} style={styles.mark} />
            </View>
            <Text variant="title" tone="white">
              Morselway
            </Text>
          </Row>
          <Row gap={4} style={[styles.badge, styles.gold]}>
            <Icon name="sparkles" tone="night" size={12} />
            <Text variant="overline" tone="night">
              Member
            </Text>
          </Row>
        </Row>
        <CodeTile isInFront={isInFront} />
        <Row style={styles.stub}>
          <Stack gap={0} grow>
            <Text variant="title" tone="white" numberOfLines={2}>
              {user.displayName ?? "Morselway member"}
            </Text>
            <Text variant="caption" tone="white">
              Member since {formatMonth(user.createdAt.slice(0, 7))}
            </Text>
          </Stack>
          {perkCount > 0 && (
            <View accessible style={styles.tally}>
              <Text variant="title" style={styles.goldText}>
                {perkCount}
              </Text>
              <Text variant="caption" tone="white">
                {perkCount === 1 ? "perk" : "perks"} enjoyed
              </Text>
            </View>
          )}
        </Row>
      </Gradient>
    </View>
  );
};

export default MemberCard;
