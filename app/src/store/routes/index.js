import { showError } from "../../utils/toast";
import followAccount from "../account/followAccount";
import { writeSent } from "../queue/writes";
import draft from "./draft";
import knownRoutes from "./knownRoutes";
import routesApi from "./routesApi";

export default {
  storedSlices: [draft, knownRoutes],
  start: (app) => {
    followAccount(app, routesApi.endpoints.ownRoutes);
    app.listen({
      actionCreator: writeSent,
      effect: ({ payload: { write, data } }) => {
        if (!write.routeId || write.step) return;
        app.dispatch(routesApi.util.invalidateTags(["Route"]));
        if (!data?.conflictOf) return;
        app.dispatch(
          routesApi.util.prefetch("ownRoutes", undefined, { force: true }),
        );
        showError(
          `That route was also changed elsewhere. We kept both: yours is “${data.title}”.`,
        );
      },
    });
  },
};
