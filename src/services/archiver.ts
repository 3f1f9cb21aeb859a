export interface Archiver {
  /**
   * Writes the content of a container directory to a ZIP file, uncompressed and in bounded memory.
   * Rejects with a `StorageError`.
   */
  createZip(
    directoryPath: string,
    outputPath: string,
    onProgress: (progressFraction: number) => void,
    signal: AbortSignal,
  ): Promise<void>;
}
