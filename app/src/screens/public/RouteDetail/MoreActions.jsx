import { GPX_TYPE, gpxFileName, toGpx } from "@morselway/rules/routes/gpx";
import { useState } from "react";
import { useSelector } from "react-redux";
import Card from "../../../components/atoms/Card/Card";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import ReportSheet from "../../../components/molecules/ReportSheet/ReportSheet";
import { shareFile } from "../../../device/shareFile";
import { selectUser } from "../../../store/account/session";
import { showError } from "../../../utils/toast";
import useAfterSignIn from "../../../utils/useAfterSignIn";
import CurateRow from "./CurateRow";
import useSaveCopy from "./useSaveCopy";

const exportGpx = (route) =>
  shareFile({
    name: gpxFileName(route),
    mimeType: GPX_TYPE,
    text: toGpx(route),
  }).catch(() => showError("This device couldn't share the file."));

const MoreActions = ({ route }) => {
  const isEditor = useSelector(selectUser)?.role === "editor";
  const saveCopy = useSaveCopy(route);
  const [reported, setReported] = useState(null);
  const report = useAfterSignIn(
    "Sign in to report a route or block its author.",
    setReported,
  );
  const isReportable =
    route.visibility === "community" && !route.curated && !route.canEdit;

  return (
    <Card>
      <ListRow
        icon="download-outline"
        title="Export as GPX"
        detail="For a watch or another maps app"
        onPress={() => exportGpx(route)}
      />
      {route.canEdit && (
        <ListRow
          icon="copy-outline"
          title="Save copy"
          onPress={() => saveCopy()}
        />
      )}
      {route.canEdit && isEditor && <CurateRow route={route} />}
      {isReportable && (
        <ListRow
          icon="flag-outline"
          title="Report this route"
          onPress={() =>
            report({ routeId: route.id, authorName: route.authorName })
          }
        />
      )}
      <ReportSheet subject={reported} onClose={() => setReported(null)} />
    </Card>
  );
};

export default MoreActions;
