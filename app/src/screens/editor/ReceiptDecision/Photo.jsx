import { View } from "react-native";
import QueryState from "../../../components/molecules/QueryState/QueryState";
import { useReceiptPhotoQuery } from "./api";
import Magnifier from "./Magnifier";
import useStyles from "./styles";

const Photo = ({ path, style }) => {
  const styles = useStyles();
  const query = useReceiptPhotoQuery(path);
  return (
    <View style={[styles.photo, style]}>
      {query.currentData ? (
        <Magnifier uri={query.currentData} />
      ) : (
        <QueryState query={query} />
      )}
    </View>
  );
};

export default Photo;
