import { useSelector } from "react-redux";
import { selectIsUnsent } from "../store/queue/writes";
import { selectRoute } from "../store/routes/knownRoutes";
import { useRouteQuery } from "../store/routes/routesApi";
import { routeKey } from "../store/routes/routeWrites";

/** `{route, query}` for an `id` or a link's `slug`: the route on the device, refreshed behind. */
const useFoodRoute = ({ id, slug }) => {
  const route = useSelector((state) => selectRoute(state, { id, slug }));
  const isUnsent = useSelector((state) => selectIsUnsent(state, routeKey(id)));
  const query = useRouteQuery(
    { id, slug },
    { skip: isUnsent, refetchOnMountOrArgChange: true },
  );
  return {
    route: route ?? (query.isSuccess ? query.currentData : undefined),
    query,
  };
};

/** The params of a screen about this route. Someone else's link route opens only with its slug. */
export const addressOf = ({ id, visibility, canEdit, shareSlug }) =>
  visibility === "link" && !canEdit ? { id, slug: shareSlug } : { id };

export default useFoodRoute;
