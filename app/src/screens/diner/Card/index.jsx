import { useState } from "react";
import { useSelector } from "react-redux";
import Button from "../../../components/atoms/Button/Button";
import Stack from "../../../components/atoms/Stack/Stack";
import CardList from "../../../components/molecules/CardList/CardList";
import Screen from "../../../components/molecules/Screen/Screen";
import Segmented from "../../../components/molecules/Segmented/Segmented";
import { selectUser } from "../../../store/account/session";
import useIsInFront from "../../../utils/useIsInFront";
import MemberCard from "./MemberCard";
import useStyles from "./styles";
import useLitScreen from "./useLitScreen";
import usePerkCount from "./usePerkCount";
import usePerkLists from "./usePerkLists";

const LISTS = { places: "Where to use it", history: "Perk history" };

const Card = ({ navigation }) => {
  const styles = useStyles();
  const user = useSelector(selectUser);
  const isInFront = useIsInFront();
  const perkCount = usePerkCount(isInFront);
  const [shown, setShown] = useState("places");
  const list = usePerkLists(shown, perkCount);
  useLitScreen(isInFront);

  const scanCards = user.staffBusinessId && (
    <Button
      title="Scan cards"
      icon="scan"
      variant="outline"
      compact
      onPress={() => navigation.navigate("Scanner")}
    />
  );
  return (
    <Screen title="Your card" actions={scanCards} fixed>
      <CardList
        {...list}
        header={
          <Stack gap={16} style={styles.column}>
            <MemberCard
              user={user}
              perkCount={perkCount}
              isInFront={isInFront}
            />
            <Segmented
              label="Perks"
              options={LISTS}
              value={shown}
              onChange={setShown}
            />
          </Stack>
        }
      />
    </Screen>
  );
};

export default Card;
