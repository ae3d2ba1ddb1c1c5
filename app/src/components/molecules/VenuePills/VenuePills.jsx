import {
  ATMOSPHERES,
  describeTag,
  DIETS,
} from "@morselway/rules/venues/vocabulary";
import { useSelector } from "react-redux";
import { selectPreferences } from "../../../store/account/preferences";
import { TAG_ICONS } from "../../../utils/chipOptions";
import Pill from "../../atoms/Pill/Pill";
import Row from "../../atoms/Row/Row";

// Vegan already says vegetarian, unless the whole menu is only that.
const goesWithoutSaying = ({ tags, onlyDiet }, tag) =>
  tag === "vegetarian" && tags.includes("vegan") && onlyDiet !== tag;

const pillsOf = (venue, preferred) => [
  ...venue.tags
    .filter((tag) => !goesWithoutSaying(venue, tag))
    .sort((a, b) => preferred.includes(b) - preferred.includes(a))
    .map((id) => ({
      id,
      title: describeTag(venue, id),
      icon: TAG_ICONS[id],
      tone: DIETS.includes(id) ? "verified" : "brand",
    })),
  ...venue.atmosphere.map((id) => ({ id, title: ATMOSPHERES[id] })),
];

/** A venue's tags and atmosphere, preferred ones first: at `most` so many, of those `where` keeps. */
const VenuePills = ({ venue, most, where = () => true, children }) => {
  const preferred = useSelector(selectPreferences).tags;
  const pills = pillsOf(venue, preferred).filter(({ id }) => where(id));
  if (pills.length === 0 && !children) return null;
  return (
    <Row gap={6} wrap>
      {pills.slice(0, most).map(({ id, ...pill }) => (
        <Pill key={id} {...pill} />
      ))}
      {children}
    </Row>
  );
};

export default VenuePills;
