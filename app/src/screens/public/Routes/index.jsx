import { View } from "react-native";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import Screen from "../../../components/molecules/Screen/Screen";
import Segmented from "../../../components/molecules/Segmented/Segmented";
import useOpenRouteEditor from "../../../utils/useOpenRouteEditor";
import OwnRoutes from "./OwnRoutes";
import PublicRoutes from "./PublicRoutes";
import useStyles from "./styles";

const TABS = { curated: "Curated", community: "Community", mine: "Mine" };

const Routes = ({ navigation, route: { params } }) => {
  const styles = useStyles();
  const openEditor = useOpenRouteEditor();
  const tab =
    Object.keys(TABS).find((name) => name === params?.tab) ?? "curated";

  return (
    <Screen
      fixed
      title="Routes"
      actions={
        <IconButton
          glass
          icon="add"
          label="New route"
          onPress={() => openEditor({})}
        />
      }
    >
      <View style={styles.tabs}>
        <Segmented
          label="Whose routes"
          options={TABS}
          value={tab}
          onChange={(chosen) => navigation.setParams({ tab: chosen })}
        />
      </View>
      {tab === "mine" ? <OwnRoutes /> : <PublicRoutes key={tab} tab={tab} />}
    </Screen>
  );
};

export default Routes;
