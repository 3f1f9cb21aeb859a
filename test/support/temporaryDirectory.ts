import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const createdDirectories: string[] = [];

afterAll(() => {
  for (const directory of createdDirectories)
    rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
});

/** Returns an empty directory that is deleted after the last test of the Jest file. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'dashcam-test-'));
  createdDirectories.push(directory);
  return directory;
}
