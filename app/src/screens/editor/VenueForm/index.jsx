import { skipToken } from "@reduxjs/toolkit/query";
import QueryState from "../../../components/molecules/QueryState/QueryState";
import Screen from "../../../components/molecules/Screen/Screen";
import { useEditorsVenueQuery } from "./api";
import Form from "./Form";

const VenueForm = ({ route }) => {
  const id = route.params?.venueId;
  const query = useEditorsVenueQuery(id ?? skipToken);
  const title = id ? "Correct a venue" : "New venue";

  if (id && !query.currentData) {
    return (
      <Screen title={title}>
        <QueryState query={query} />
      </Screen>
    );
  }
  return <Form key={id} title={title} venue={query.currentData} />;
};

export default VenueForm;
