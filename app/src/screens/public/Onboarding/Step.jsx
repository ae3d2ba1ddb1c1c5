import { Image } from "react-native";
import mark from "../../../assets/mark.png";
import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import Header from "../../../components/molecules/Header/Header";
import Screen from "../../../components/molecules/Screen/Screen";
import useStyles from "./styles";
import TileFan from "./TileFan";

const Step = ({ step, icons, title, text, footer, children }) => {
  const styles = useStyles();
  const brand = (
    <Row gap={6}>
      <Image source={mark} alt="" style={styles.mark} />
      <Text variant="display" tone="white">
        Morselway
      </Text>
    </Row>
  );
  const skip = (
    <Button
      title="Skip"
      variant="plain"
      tone="white"
      compact
      onPress={step.next}
      style={styles.skip}
    />
  );

  return (
    <Screen
      header={<Header title={brand} actions={skip} back={false} />}
      footer={footer}
    >
      {icons && <TileFan icons={icons} />}
      <Stack gap={6} style={styles.intro}>
        <Text variant="overline" tone="brand">
          Step {step.number} of {step.of}
        </Text>
        <Text variant="display" role="heading">
          {title}
        </Text>
        <Text tone="muted">{text}</Text>
      </Stack>
      {children}
    </Screen>
  );
};

export default Step;
