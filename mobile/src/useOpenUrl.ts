import { showToast } from "./components/ui/Toast";
import { useServices } from "./services/ServicesContext";

/** Returns a function that opens `url` and tells the reader if that fails. */
export function useOpenUrl(): (url: string) => void {
  const { device } = useServices();
  return (url) => {
    device.openUrl(url).catch(() => showToast("That link couldn’t be opened."));
  };
}
