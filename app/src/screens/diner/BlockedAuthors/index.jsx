import Avatar from "../../../components/atoms/Avatar/Avatar";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import CardList from "../../../components/molecules/CardList/CardList";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Screen from "../../../components/molecules/Screen/Screen";
import { showError } from "../../../utils/toast";
import { useBlocksQuery, useUnblockMutation } from "./api";

const BlockedAuthor = ({ id, authorName }) => {
  const [unblock, { isLoading }] = useUnblockMutation();
  const press = async () => {
    const { error } = await unblock(id);
    if (error) showError(error.message);
  };
  return (
    <Card>
      <ListRow leading={<Avatar name={authorName} />} title={authorName}>
        <Button
          compact
          variant="outline"
          title="Unblock"
          label={`Unblock ${authorName}`}
          busy={isLoading}
          onPress={press}
        />
      </ListRow>
    </Card>
  );
};

const BlockedAuthors = () => {
  const query = useBlocksQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Screen fixed title="Blocked authors">
      <CardList
        query={query}
        items={query.currentData?.blocks ?? []}
        renderItem={(block) => <BlockedAuthor {...block} />}
        empty={
          <EmptyState
            icon="ban-outline"
            title="Nobody is blocked"
            text="To stop seeing someone's reviews and routes, tap the flag on one of them."
          />
        }
      />
    </Screen>
  );
};

export default BlockedAuthors;
