import Card from "../../../components/atoms/Card/Card";
import SectionTitle from "../../../components/atoms/SectionTitle/SectionTitle";
import VenuePills from "../../../components/molecules/VenuePills/VenuePills";

const Features = ({ venue }) => {
  if (venue.tags.length + venue.atmosphere.length === 0) return null;
  const isConfirmed = (id) => venue.confirmedByDiners.includes(id);
  return (
    <Card>
      <VenuePills venue={venue} where={(id) => !isConfirmed(id)} />
      {venue.confirmedByDiners.length > 0 && (
        <SectionTitle>Confirmed by diners</SectionTitle>
      )}
      <VenuePills venue={venue} where={isConfirmed} />
    </Card>
  );
};

export default Features;
