import { joinFacts } from "@morselway/rules/routes/wording";
import { FlatList, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Text from "../../../components/atoms/Text/Text";
import VenuePicture from "../../../components/molecules/VenuePicture/VenuePicture";
import { useTheme } from "../../../theme/ThemeProvider";
import useStyles from "./styles";

const captionFor = ({ photoRefs, photoCredits }, index) => {
  const authors = photoCredits[index]?.map(({ text }) => text).join(", ");
  return joinFacts(
    authors && `Photo: ${authors}`,
    `${index + 1} of ${photoRefs.length}`,
  );
};

const Photos = ({ venue }) => {
  const styles = useStyles();
  const { columns, size } = useTheme();
  const frame = {
    width: useWindowDimensions().width,
    height: size(columns > 1 ? 300 : 210) + useSafeAreaInsets().top,
  };
  if (venue.photoRefs.length === 0)
    return <VenuePicture venue={venue} size={190} style={frame} />;

  return (
    <FlatList
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      // The provider charges for each photo.
      initialNumToRender={1}
      windowSize={2}
      data={venue.photoRefs}
      keyExtractor={(photoRef) => photoRef}
      renderItem={({ item, index }) => (
        <View>
          <VenuePicture
            venue={venue}
            photoRef={item}
            size={190}
            style={frame}
          />
          <Text
            variant="caption"
            tone="white"
            numberOfLines={1}
            style={styles.photoCaption}
          >
            {captionFor(venue, index)}
          </Text>
        </View>
      )}
    />
  );
};

export default Photos;
