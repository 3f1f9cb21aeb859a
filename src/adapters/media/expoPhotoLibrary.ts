import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
} from 'expo-image-picker';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import type { ContainerFiles } from '../../services/containerFiles';
import type { PhotoLibrary } from '../../services/photoLibrary';

/** Saving needs only the add permission, and the system's picker needs none. */
const IS_WRITE_ONLY = true;

export function createExpoPhotoLibrary(files: ContainerFiles): PhotoLibrary {
  return {
    async getPermission() {
      const { granted, canAskAgain } = await getPermissionsAsync(IS_WRITE_ONLY, []);
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY, []);
      return granted ? 'granted' : 'denied';
    },
    async pickVideos() {
      // Transcoding would remove the telemetry of a dashcam clip.
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['videos'],
        allowsMultipleSelection: true,
        videoExportPreset: VideoExportPreset.Passthrough,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
        shouldDownloadFromNetwork: true,
      });
      return (assets ?? []).map(({ uri, fileName }) => ({
        temporaryUri: uri,
        fileName: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
      }));
    },
    async saveFile(path) {
      await Asset.create(files.getUri(path));
    },
  };
}
