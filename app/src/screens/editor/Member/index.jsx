import { useState } from "react";
import SectionTitle from "../../../components/atoms/SectionTitle/SectionTitle";
import PerkForm from "../../../components/molecules/PerkForm/PerkForm";
import QueryState from "../../../components/molecules/QueryState/QueryState";
import Screen from "../../../components/molecules/Screen/Screen";
import {
  useChangeMemberMutation,
  useMemberQuery,
} from "../../../store/perks/membersApi";
import { showNotice } from "../../../utils/toast";
import Staff from "./Staff";
import Standing from "./Standing";

const Member = ({ route }) => {
  const { id } = route.params;
  const query = useMemberQuery(id, { refetchOnMountOrArgChange: true });
  const [changeMember] = useChangeMemberMutation();
  const [typedAddress, setTypedAddress] = useState("");
  const business = query.currentData;

  const savePerk = async (perk) => {
    await changeMember({ id, ...perk }).unwrap();
    showNotice("The perk is saved.");
  };

  return (
    <Screen title="Member business">
      {business ? (
        <>
          <Standing business={business} isReloading={query.isFetching} />
          <SectionTitle>Perk</SectionTitle>
          <PerkForm
            saved={business}
            hasOtherChanges={typedAddress !== ""}
            submitTitle="Save the perk"
            onSubmit={savePerk}
          />
          <SectionTitle>Staff</SectionTitle>
          <Staff business={business} onType={setTypedAddress} />
        </>
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
};

export default Member;
