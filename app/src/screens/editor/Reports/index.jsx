import { useState } from "react";
import CardList from "../../../components/molecules/CardList/CardList";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import Screen from "../../../components/molecules/Screen/Screen";
import { loadedRows } from "../../../store/api";
import { useReportsInfiniteQuery } from "./api";
import DecisionSheet from "./DecisionSheet";
import ReportCard from "./ReportCard";

const Reports = () => {
  const query = useReportsInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [deciding, setDeciding] = useState(null);
  const [reasons, setReasons] = useState({});
  return (
    <Screen fixed title="Reports">
      <CardList
        query={query}
        items={loadedRows(query, "reports")}
        renderItem={(report) => (
          <ReportCard
            report={report}
            onDecide={(action) => setDeciding({ id: report.id, action })}
          />
        )}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="verified"
            title="No reports waiting"
            text="When a diner reports a review or a route, it shows up here."
          />
        }
      />
      {deciding && (
        <DecisionSheet
          {...deciding}
          reason={reasons[deciding.id] ?? ""}
          onChangeReason={(reason) =>
            setReasons({ ...reasons, [deciding.id]: reason })
          }
          onClose={() => setDeciding(null)}
        />
      )}
    </Screen>
  );
};

export default Reports;
