import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useSelector } from "react-redux";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import QueryState from "../../../components/molecules/QueryState/QueryState";
import { loadedRows } from "../../../store/api";
import {
  selectCentre,
  selectLocationStatus,
} from "../../../store/discovery/place";
import useOpenRouteEditor from "../../../utils/useOpenRouteEditor";
import { usePublicRoutesInfiniteQuery, useRouteDistrictsQuery } from "./api";
import RouteList from "./RouteList";

const NONE_YET = {
  curated:
    "Our editors haven't been here yet. Plan your day, or build a route of your own.",
  community: "Be the first: build a route and share it with the community.",
};

const NEARBY_METERS = 50_000;

const PublicRoutes = ({ tab }) => {
  const navigation = useNavigation();
  const openEditor = useOpenRouteEditor();
  const centre = useSelector(selectCentre);
  const isLocating = useSelector(selectLocationStatus) === "locating";
  const [district, setDistrict] = useState("");
  const query = usePublicRoutesInfiniteQuery(
    { tab, district, ...centre },
    { skip: !centre },
  );
  const { data: districts = [] } = useRouteDistrictsQuery(
    { tab, ...centre },
    { skip: !centre },
  );

  if (!centre && isLocating) return <QueryState query={query} />;
  if (!centre) {
    return (
      <EmptyState
        icon="location-outline"
        title="Where are you going out?"
        text="Choose a city or district to see the routes nearest to it."
        action={{
          title: "Choose a place",
          onPress: () => navigation.navigate("ChoosePlace"),
        }}
      />
    );
  }
  return (
    <RouteList
      items={loadedRows(query, "routes")}
      query={query}
      sectionOf={({ distanceMeters }) =>
        distanceMeters > NEARBY_METERS ? "In other cities" : null
      }
      districts={districts}
      district={district}
      onDistrict={setDistrict}
      empty={
        <EmptyState
          icon="trail-sign-outline"
          title={`No ${tab} routes yet`}
          text={NONE_YET[tab]}
          action={{ title: "Build a route", onPress: () => openEditor({}) }}
        />
      }
    />
  );
};

export default PublicRoutes;
