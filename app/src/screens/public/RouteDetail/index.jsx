import QueryState from "../../../components/molecules/QueryState/QueryState";
import Screen from "../../../components/molecules/Screen/Screen";
import useFoodRoute from "../../../utils/useFoodRoute";
import MainActions from "./MainActions";
import MoreActions from "./MoreActions";
import Outing from "./Outing";
import ShareButton from "./ShareButton";

const RouteDetail = ({ route: { params } }) => {
  const { route, query } = useFoodRoute(params);
  if (!route) {
    return (
      <Screen title="Route">
        <QueryState query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      key={route.id}
      title={route.title}
      actions={<ShareButton route={route} />}
      footer={<MainActions route={route} />}
    >
      <Outing route={route} />
      <MoreActions route={route} />
    </Screen>
  );
};

export default RouteDetail;
