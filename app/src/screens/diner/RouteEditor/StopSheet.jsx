import { formatDuration } from "@morselway/rules/measures";
import { stayMinutesAt } from "@morselway/rules/routes/stays";
import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import SectionTitle from "../../../components/atoms/SectionTitle/SectionTitle";
import ChipGroup from "../../../components/molecules/ChipGroup/ChipGroup";
import Sheet from "../../../components/molecules/Sheet/Sheet";

const STAYS = [10, 20, 30, 45, 60, 75, 90, 120, 180];

const StopSheet = ({ stop, order, moves, onStay, onClose }) => {
  const stay = stayMinutesAt(stop);
  const options = [...new Set([...STAYS, stay])]
    .sort((a, b) => a - b)
    .map((value) => ({ value, title: formatDuration(value * 60) }));

  return (
    <Sheet
      title={stop.venue.name}
      onClose={onClose}
      footer={<Button title="Done" onPress={onClose} />}
    >
      <ChipGroup
        title="How long will you stay?"
        options={options}
        value={stay}
        onChange={onStay}
      />
      <SectionTitle aria-live="polite">Stop {order + 1}</SectionTitle>
      <Row wrap>
        {moves.map((move) => (
          <Button key={move.title} compact variant="outline" {...move} />
        ))}
      </Row>
    </Sheet>
  );
};

export default StopSheet;
