import { useState } from "react";
import Button from "../../../components/atoms/Button/Button";
import CardList from "../../../components/molecules/CardList/CardList";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import Header from "../../../components/molecules/Header/Header";
import Screen from "../../../components/molecules/Screen/Screen";
import SearchField from "../../../components/molecules/SearchField/SearchField";
import { loadedRows } from "../../../store/api";
import { useMembersInfiniteQuery } from "../../../store/perks/membersApi";
import useSettled from "../../../utils/useSettled";
import MemberRow from "./MemberRow";

const NO_MATCH = {
  title: "No member by that name",
  text: "Check the spelling, or add the business as a member.",
};
const NONE_YET = {
  title: "No members yet",
  text: "Add the first business, and its perk shows to every diner nearby.",
};

const Members = ({ navigation }) => {
  const [text, setText] = useState("");
  const query = useMembersInfiniteQuery(useSettled(text));
  return (
    <Screen
      fixed
      header={
        <Header title="Member businesses">
          <SearchField
            placeholder="Search members"
            value={text}
            onChangeText={setText}
          />
        </Header>
      }
      footer={
        <Button
          title="Add a member"
          icon="add"
          onPress={() => navigation.navigate("AddMember")}
        />
      }
    >
      <CardList
        query={query}
        items={loadedRows(query, "businesses")}
        renderItem={(business) => <MemberRow business={business} />}
        empty={
          <EmptyState
            icon="storefront-outline"
            {...(text ? NO_MATCH : NONE_YET)}
          />
        }
      />
    </Screen>
  );
};

export default Members;
