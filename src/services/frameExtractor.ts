import type { MediaReference } from '../domain/files/fileLocation';

export type FrameRequest = {
  media: MediaReference;
  clipTimeMs: number;
  /** Null keeps the full resolution. */
  maxWidth: number | null;
  /** Container path of the JPEG file to write. */
  outputPath: string;
};

export interface FrameExtractor {
  /** Requests are processed one at a time, because each occupies a decoder. */
  extractFrame(request: FrameRequest): Promise<void>;
}
