import type { ContainerFiles } from '../../../src/services/containerFiles';
import type { Sharing } from '../../../src/services/sharing';

export async function downloadContainerFile(files: ContainerFiles, path: string): Promise<void> {
  // A cross-origin link ignores `download`, so the file is passed through a blob.
  const blob = await (await fetch(files.getUri(path))).blob();
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A shared file becomes a browser download. */
export function createPreviewSharing(files: ContainerFiles): Sharing {
  return { shareFile: (path) => downloadContainerFile(files, path) };
}
