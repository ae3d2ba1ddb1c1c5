import { Image } from "expo-image";
import { openLink } from "../../../device/openLink";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import useStyles from "./styles";

const MapCredits = ({ tiles }) => {
  const styles = useStyles();
  return (
    <>
      {Boolean(tiles.logoUrl) && (
        <Image
          source={tiles.logoUrl}
          alt="Mapbox"
          contentFit="contain"
          style={styles.logo}
        />
      )}
      <Row gap={6} wrap style={styles.credits}>
        {tiles.credits.map(({ text, url }) => (
          <Text
            key={text}
            role="link"
            tone="muted"
            onPress={() => openLink(url)}
            style={styles.credit}
          >
            {text}
          </Text>
        ))}
      </Row>
    </>
  );
};

export default MapCredits;
