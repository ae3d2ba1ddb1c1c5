import Card from "../../../components/atoms/Card/Card";
import SectionTitle from "../../../components/atoms/SectionTitle/SectionTitle";
import Text from "../../../components/atoms/Text/Text";

const Reading = ({ lines }) => (
  <>
    <SectionTitle>What was read</SectionTitle>
    <Card>
      <Text selectable variant="small">
        {lines.join("\n") || "Nothing. Decide from the photo."}
      </Text>
    </Card>
  </>
);

export default Reading;
