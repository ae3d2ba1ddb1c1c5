import { buildTimetable } from "@morselway/rules/routes/timetable";
import { Fragment } from "react";
import Stack from "../../atoms/Stack/Stack";
import LegRow from "./LegRow";
import StopRow from "./StopRow";

/** A `route`'s stops and legs with their times from `startsAt`. With `onSwap(stop)`, a stop with a problem offers Swap. */
const Timetable = ({ route, startsAt, onSwap }) => (
  <Stack gap={0}>
    {buildTimetable(route, startsAt).map((stop) => (
      <Fragment key={stop.venue.id}>
        {stop.leg && <LegRow route={route} stop={stop} />}
        <StopRow stop={stop} onSwap={onSwap} />
      </Fragment>
    ))}
  </Stack>
);

export default Timetable;
