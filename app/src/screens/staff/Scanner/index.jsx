import { useState } from "react";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import Screen from "../../../components/molecules/Screen/Screen";
import { useRedeemedTodayInfiniteQuery } from "../../../store/perks/tillApi";
import CameraAccess from "./CameraAccess";
import CodeSheet from "./CodeSheet";
import Outcome from "./Outcome";
import TodayRow from "./TodayRow";
import useCamera from "./useCamera";
import useTill from "./useTill";
import Viewfinder from "./Viewfinder";

const Scanner = () => {
  const camera = useCamera();
  const { scan, till } = useTill();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const [wasTyped, setWasTyped] = useState(false);
  const { data } = useRedeemedTodayInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
    refetchOnFocus: true,
  });
  const today = data?.pages[0];
  const isIdle = scan.step === "ready";
  const hasCamera = camera.status === "starting" || camera.status === "ready";

  const checkTyped = (code) => {
    setWasTyped(true);
    till.check(code);
  };
  // A till with a handheld reader gets its field back for the next card.
  const clear = () => {
    till.clear();
    setIsEnteringCode(wasTyped);
    setWasTyped(false);
  };

  return (
    <Screen
      fixed
      title={today ? `Scanner · ${today.business.venue.name}` : "Scanner"}
      actions={
        <IconButton
          glass
          icon="keypad-outline"
          label="Enter a code"
          disabled={scan.held}
          onPress={() => setIsEnteringCode(true)}
        />
      }
      footer={<TodayRow today={today} />}
    >
      {hasCamera && (
        <Viewfinder camera={camera} isIdle={isIdle} onCode={till.see} />
      )}
      {!hasCamera && isIdle && <CameraAccess camera={camera} />}
      {!isIdle && <Outcome scan={scan} onClear={clear} />}
      {isEnteringCode && (
        <CodeSheet
          onCode={checkTyped}
          onClose={() => setIsEnteringCode(false)}
        />
      )}
    </Screen>
  );
};

export default Scanner;
