import { useSelector } from "react-redux";
import Card from "../../../components/atoms/Card/Card";
import Icon from "../../../components/atoms/Icon/Icon";
import Text from "../../../components/atoms/Text/Text";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Screen from "../../../components/molecules/Screen/Screen";
import { openLink } from "../../../device/openLink";
import { selectConfig } from "../../../store/config";

const MAPBOX = {
  icon: "map-outline",
  title: "© Mapbox",
  detail: "Draws the maps",
  url: "https://www.mapbox.com/about/maps/",
};

const CREDITS = [
  {
    icon: "earth-outline",
    title: "© OpenStreetMap contributors",
    detail: "Places, districts and streets, under the Open Database Licence",
    url: "https://www.openstreetmap.org/copyright",
  },
  {
    icon: "walk-outline",
    title: "Valhalla",
    detail: "Finds the way between stops",
    url: "https://github.com/valhalla/valhalla",
  },
  {
    icon: "receipt-outline",
    title: "PaddleOCR",
    detail: "Reads receipts",
    url: "https://github.com/PaddlePaddle/PaddleOCR",
  },
  {
    icon: "shapes-outline",
    title: "Ionicons",
    detail: "The icons",
    url: "https://ionic.io/ionicons",
  },
];

const Credits = () => {
  const usesMapbox = useSelector(selectConfig)?.mapTiles?.credits.some(
    ({ url }) => url === MAPBOX.url,
  );
  return (
    <Screen title="Credits">
      <Card>
        {(usesMapbox ? [MAPBOX, ...CREDITS] : CREDITS).map(
          ({ url, ...credit }) => (
            <ListRow
              key={url}
              role="link"
              onPress={() => openLink(url)}
              {...credit}
            >
              <Icon name="open-outline" tone="muted" size={18} />
            </ListRow>
          ),
        )}
      </Card>
      <Text variant="small" tone="muted" centred>
        Outside ratings and photos name their source on each place&apos;s page.
      </Text>
    </Screen>
  );
};

export default Credits;
