import { useCameraPermissions } from "expo-camera";
import { useEffect, useState } from "react";
import { prepareQrReader } from "../../../device/qrReader";
import useIsInFront from "../../../utils/useIsInFront";

const statusOf = (permission, reader, isInFront) => {
  if (permission && !permission.granted)
    return permission.status === "denied" ? "denied" : "unasked";
  return permission && isInFront ? reader : "starting";
};

/** `status` is unasked, denied, starting, ready or failed. */
const useCamera = () => {
  const isInFront = useIsInFront();
  const [permission, ask, readPermission] = useCameraPermissions({
    get: false,
  });
  const [reader, setReader] = useState("starting");

  // People come back from Settings having changed it.
  useEffect(() => {
    if (isInFront) readPermission();
  }, [isInFront, readPermission]);

  useEffect(() => {
    if (reader === "starting")
      prepareQrReader().then(
        () => setReader("ready"),
        () => setReader("failed"),
      );
  }, [reader]);

  return {
    status: statusOf(permission, reader, isInFront),
    canAsk: permission?.canAskAgain,
    ask,
    fail: () => setReader("failed"),
    restart: () => setReader("starting"),
  };
};

export default useCamera;
