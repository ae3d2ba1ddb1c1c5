import { useState } from "react";
import { useSelector } from "react-redux";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import { selectIsUnsent } from "../../../store/queue/writes";
import { useCurateMutation } from "../../../store/routes/routesApi";
import { routeKey } from "../../../store/routes/routeWrites";
import { showError, showNotice } from "../../../utils/toast";

const PUBLISH = {
  icon: "ribbon-outline",
  title: "Publish as curated",
  text: "Everyone will find it under Curated, and any editor can change it.",
  confirmTitle: "Publish",
  done: "Published under Curated.",
};

const WITHDRAW = {
  icon: "eye-off-outline",
  title: "Withdraw from Curated",
  text: "Its link will stop working, and it becomes a private route of yours.",
  confirmTitle: "Withdraw",
  done: "Withdrawn. It is now under Mine.",
};

const CurateRow = ({ route }) => {
  const [curate, { isLoading }] = useCurateMutation();
  const [isAsking, setAsking] = useState(false);
  const isUnsent = useSelector((state) =>
    selectIsUnsent(state, routeKey(route.id)),
  );
  const { title, done, ...question } = route.curated ? WITHDRAW : PUBLISH;

  const confirm = async () => {
    const { error } = await curate({ id: route.id, curated: !route.curated });
    setAsking(false);
    if (error) showError(error.message);
    else showNotice(done);
  };

  return (
    <>
      <ListRow
        icon={question.icon}
        title={title}
        detail={isUnsent && "Once your changes have synced"}
        disabled={isUnsent}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          {...question}
          title={`${title}?`}
          busy={isLoading}
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
};

export default CurateRow;
