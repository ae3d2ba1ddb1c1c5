import { favouritesEndpoint } from "../../../store/account/favourites";

export const useFavouritesQuery = () =>
  favouritesEndpoint.useQuery(undefined, { refetchOnMountOrArgChange: true });
