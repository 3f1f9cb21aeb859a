import { shareAsync } from 'expo-sharing';
import type { ContainerFiles } from '../../services/containerFiles';
import type { SharedMimeType, Sharing } from '../../services/sharing';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedMimeType, string> = {
  'video/mp4': 'public.mpeg-4',
  'image/jpeg': 'public.jpeg',
  'application/zip': 'public.zip-archive',
};

export function createExpoSharing(files: ContainerFiles): Sharing {
  return {
    async shareFile(path, mimeType) {
      await shareAsync(files.getUri(path), { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
    },
  };
}
