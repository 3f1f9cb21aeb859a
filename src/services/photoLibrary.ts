export type PhotoPermission = 'granted' | 'denied' | 'undetermined';

/** `temporaryUri` is a copy that the caller moves with `ContainerFiles.adoptFile`. */
export type PickedVideo = { temporaryUri: string; fileName: string };

export interface PhotoLibrary {
  getPermission(): Promise<PhotoPermission>;
  requestPermission(): Promise<PhotoPermission>;
  /** Returns the unmodified files, or an empty list if the user dismisses the picker. */
  pickVideos(): Promise<PickedVideo[]>;
  /** Adds a video or an image from the container. Requires the `granted` permission. */
  saveFile(path: string): Promise<void>;
}
