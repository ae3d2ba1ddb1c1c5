import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../../components/atoms/Button/Button";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import { withAccount } from "../../../store/account/prompt";
import { selectUser } from "../../../store/account/session";
import { loadedRows } from "../../../store/api";
import { selectCentre } from "../../../store/discovery/place";
import { selectOwnRoutes } from "../../../store/routes/knownRoutes";
import { useOwnRoutesQuery } from "../../../store/routes/routesApi";
import nearestRoutes from "../../../utils/nearestRoutes";
import useOpenRouteEditor from "../../../utils/useOpenRouteEditor";
import { useOlderRoutesInfiniteQuery } from "./api";
import RouteList from "./RouteList";

const OwnRoutes = () => {
  const dispatch = useDispatch();
  const openEditor = useOpenRouteEditor();
  const user = useSelector(selectUser);
  const centre = useSelector(selectCentre);
  const onDevice = useSelector(selectOwnRoutes);
  const [district, setDistrict] = useState("");

  const latest = useOwnRoutesQuery(undefined, {
    skip: !user,
    refetchOnMountOrArgChange: true,
  });
  const cursor = latest.currentData?.next;
  const older = useOlderRoutesInfiniteQuery(cursor, {
    skip: !cursor,
    initialPageParam: cursor,
  });
  const routes = nearestRoutes(
    [
      ...onDevice,
      ...loadedRows(older, "routes").filter(
        ({ id }) => !onDevice.some((route) => route.id === id),
      ),
    ],
    centre,
  );

  const signIn = () =>
    dispatch(withAccount({ reason: "Sign in to see your routes." }));
  return (
    <RouteList
      items={routes.filter((route) => !district || route.district === district)}
      query={user && (cursor ? older : latest)}
      onRefresh={user && latest.refetch}
      districts={routes.map((route) => route.district)}
      district={district}
      onDistrict={setDistrict}
      empty={
        <EmptyState
          icon="trail-sign-outline"
          title="No routes of your own yet"
          text="String your favourite places together, or save a copy of any route. They work offline too."
          action={{ title: "Build a route", onPress: () => openEditor({}) }}
        >
          {!user && <Button variant="plain" title="Sign in" onPress={signIn} />}
        </EmptyState>
      }
    />
  );
};

export default OwnRoutes;
