import { useDispatch } from "react-redux";
import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import { withAccount } from "../../../store/account/prompt";
import { startFollowing } from "../../../store/routes/routeWrites";
import { addressOf } from "../../../utils/useFoodRoute";
import useOpenRouteEditor from "../../../utils/useOpenRouteEditor";
import useStyles from "./styles";
import useSaveCopy from "./useSaveCopy";
import useStart from "./useStart";

const MainActions = ({ route }) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const openEditor = useOpenRouteEditor();
  const { date } = useStart(route);
  const saveCopy = useSaveCopy(route);
  const secondary = route.canEdit
    ? {
        title: "Edit",
        icon: "create-outline",
        onPress: () => openEditor({ ...route, date }),
      }
    : { title: "Save copy", icon: "copy-outline", onPress: () => saveCopy() };

  const start = () =>
    dispatch(
      withAccount({
        reason: "Sign in to follow this route and keep your progress.",
        action: startFollowing(route),
        screen: { name: "FollowRoute", params: addressOf(route) },
      }),
    );

  return (
    <Row>
      <Button variant="outline" style={styles.half} {...secondary} />
      <Button
        title={route.progress ? "Continue" : "Start"}
        icon="navigate"
        style={styles.half}
        onPress={start}
      />
    </Row>
  );
};

export default MainActions;
