import { useDispatch, useSelector } from "react-redux";
import {
  selectFavouriteVenue,
  setFavourite,
} from "../../../store/account/favourites";
import { withAccount } from "../../../store/account/prompt";
import IconButton from "../../atoms/IconButton/IconButton";

/** The heart for a `venue`. `glass` is the kind for gradients and photos. */
const FavouriteButton = ({ venue, glass, style }) => {
  const dispatch = useDispatch();
  const isFavourite = useSelector((state) =>
    Boolean(selectFavouriteVenue(state, venue.id)),
  );

  const toggle = () =>
    dispatch(
      withAccount({
        reason: `Sign in to keep ${venue.name} in your favourites.`,
        action: setFavourite(venue, !isFavourite),
      }),
    );

  return (
    <IconButton
      icon={isFavourite ? "heart" : "heart-outline"}
      tone={isFavourite && !glass ? "danger" : undefined}
      label={
        isFavourite
          ? `Remove ${venue.name} from favourites`
          : `Add ${venue.name} to favourites`
      }
      glass={glass}
      style={style}
      onPress={toggle}
    />
  );
};

export default FavouriteButton;
