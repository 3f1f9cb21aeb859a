import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';

/** Returns the content of each file by its path, after checking its CRC. */
export async function readZip(bytes: Uint8Array) {
  const options = { checkSignature: true, useWebWorkers: false };
  const contents: Record<string, Buffer> = {};
  for (const entry of await new ZipReader(
    new Uint8ArrayReader(new Uint8Array(bytes)),
    options,
  ).getEntries()) {
    if (!entry.directory) contents[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()));
  }
  return contents;
}

/** Unpacks `contents` and returns the paths that `sha256sum` confirms. It throws if one does not match. */
export function verifyChecksums(contents: Record<string, Buffer>) {
  const directory = mkdtempSync(path.join(tmpdir(), 'dashcam-zip-'));
  try {
    for (const [filePath, bytes] of Object.entries(contents)) {
      mkdirSync(path.dirname(path.join(directory, filePath)), { recursive: true });
      writeFileSync(path.join(directory, filePath), bytes);
    }
    const options = { cwd: directory, encoding: 'utf8', env: { ...process.env, LC_ALL: 'C' } } as const;
    const output = execFileSync('sha256sum', ['--strict', '-c', 'SHA256SUMS.txt'], options);
    return output.split(': OK\n').slice(0, -1);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
