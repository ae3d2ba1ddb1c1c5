import { publicName } from "@morselway/rules/accounts/user";
import Avatar from "../../../components/atoms/Avatar/Avatar";
import Card from "../../../components/atoms/Card/Card";
import Icon from "../../../components/atoms/Icon/Icon";
import Pill from "../../../components/atoms/Pill/Pill";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";

const ROLE_PILLS = {
  staff: { title: "Staff", icon: "storefront-outline", tone: "perk" },
  editor: {
    title: "Editor",
    icon: "shield-checkmark-outline",
    tone: "verified",
  },
};

const UserCard = ({ user, onPress }) => (
  <Card edge onPress={onPress}>
    <Row gap={14}>
      <Avatar name={publicName(user.displayName)} large />
      <Stack gap={3} grow>
        <Text variant="title">{publicName(user.displayName)}</Text>
        <Text variant="small" tone="muted">
          {user.email}
        </Text>
        {ROLE_PILLS[user.role] && (
          <Row>
            <Pill {...ROLE_PILLS[user.role]} />
          </Row>
        )}
      </Stack>
      <Icon name="chevron-forward" tone="muted" size={18} />
    </Row>
  </Card>
);

export default UserCard;
