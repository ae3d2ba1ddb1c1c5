const Reviews = () => null;

export default Reviews;
