import IconButton from "../../../components/atoms/IconButton/IconButton";
import SectionTitle from "../../../components/atoms/SectionTitle/SectionTitle";
import CardList from "../../../components/molecules/CardList/CardList";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import Screen from "../../../components/molecules/Screen/Screen";
import { useHeldReceipts } from "../../../store/heldReceipts";
import { useDeskCountsQuery } from "../../../store/reviews/desk";
import QueueCard from "./QueueCard";

const FRESH = { refetchOnMountOrArgChange: true };

const ReceiptQueue = ({ navigation }) => {
  const { query, receipts } = useHeldReceipts(FRESH);
  const counts = useDeskCountsQuery(undefined, FRESH);
  const waiting = Math.max(counts.data?.receipts ?? 0, receipts.length);
  const refresh = () => Promise.all([query.refetch(), counts.refetch()]);

  return (
    <Screen
      fixed
      title="Receipts"
      actions={
        <IconButton
          glass
          icon="refresh"
          label="Check for new receipts"
          onPress={refresh}
        />
      }
    >
      <CardList
        items={receipts}
        query={query}
        onRefresh={refresh}
        header={
          receipts.length > 0 && (
            <SectionTitle>{waiting} waiting, oldest first</SectionTitle>
          )
        }
        renderItem={(receipt) => (
          <QueueCard
            receipt={receipt}
            onPress={() =>
              navigation.navigate("ReceiptDecision", { id: receipt.id })
            }
          />
        )}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="verified"
            title="No receipts are waiting"
            text="One that can't be verified automatically will appear here."
          />
        }
      />
    </Screen>
  );
};

export default ReceiptQueue;
