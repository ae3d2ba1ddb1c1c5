import { useSelector } from "react-redux";
import { shareLink } from "../device/share";
import { selectConfig } from "../store/config";
import { useServices } from "./services";

/** Gives `share(title, path)`, for a path on the server's public address. */
const useShare = () => {
  const { serverUrl } = useServices();
  const publicUrl = useSelector(selectConfig)?.publicUrl ?? serverUrl;
  return (title, path) => shareLink({ title, url: publicUrl + path });
};

export default useShare;
