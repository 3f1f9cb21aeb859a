import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the sorted relative paths of all files below `directory`. */
export function listFiles(directory: string) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .sort();
}

/** Returns the content of every clip below `directory`, by file name. */
export function readClips(directory: string) {
  const clipPaths = listFiles(directory).filter((filePath) => filePath.endsWith('.mp4'));
  return Object.fromEntries(
    clipPaths.map((filePath) => [
      path.basename(filePath),
      readFileSync(path.join(directory, filePath), 'base64'),
    ]),
  );
}
