import { useServices } from '../../services/services';
import { useRunAction } from '../../ui/toast';

/** Returns the function that opens the support link, or null if the build has none. */
export function useSupportLink(): (() => void) | null {
  const { device, supportUrl } = useServices();
  const runAction = useRunAction();
  if (supportUrl === null) return null;
  return () => void runAction(() => device.openUrl(supportUrl), `Couldn't open ${supportUrl}.`);
}
