import { useServices } from '../../services/services';
import { useRunAction } from '../../ui/toast';

export function useShareVideo(): (outputPath: string) => void {
  const { sharing } = useServices();
  const runAction = useRunAction();
  return (outputPath) =>
    void runAction(() => sharing.shareFile(outputPath, 'video/mp4'), "Couldn't share the video. Try again.");
}
