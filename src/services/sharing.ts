export type SharedMimeType = 'video/mp4' | 'image/jpeg' | 'application/zip';

export interface Sharing {
  /** Opens the share sheet for a container file. A dismissal cannot be told from a completed share. */
  shareFile(path: string, mimeType: SharedMimeType): Promise<void>;
}
