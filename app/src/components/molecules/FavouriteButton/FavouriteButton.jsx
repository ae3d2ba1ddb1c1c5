const FavouriteButton = () => null;

export default FavouriteButton;
