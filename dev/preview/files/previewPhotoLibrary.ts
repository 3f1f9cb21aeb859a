import type { ContainerFiles } from '../../../src/services/containerFiles';
import type { PhotoLibrary, PhotoPermission, PickedVideo } from '../../../src/services/photoLibrary';
import { downloadContainerFile } from './previewSharing';

function pickVideos(): Promise<PickedVideo[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'video/*',
    multiple: true,
  });
  return new Promise((resolve) => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        [...(input.files ?? [])].map((file) => ({
          temporaryUri: URL.createObjectURL(file),
          fileName: file.name,
        })),
      );
    input.click();
  });
}

/** Videos come from the browser's file chooser, and a saved file becomes a download. */
export function createPreviewPhotoLibrary(
  files: ContainerFiles,
  initialPermission: PhotoPermission,
): PhotoLibrary {
  let permission = initialPermission;
  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    pickVideos,
    saveFile: (path) => downloadContainerFile(files, path),
  };
}
