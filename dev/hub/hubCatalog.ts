import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { groupBy } from '../../src/domain/collections/groupBy';
import { sumBy } from '../../src/domain/collections/sumBy';
import { parseCategory, parseClipName } from '../../src/domain/recording/fileNames';

/** What a fake hub serves: the body of its listing, and the file behind each decoded URL path. */
export type HubCatalog = { listingText: string; filePathsByUrlPath: Map<string, string> };

type DriveFile = { segments: string[]; name: string; absolutePath: string };

function listDriveFiles(driveDirectory: string): DriveFile[] {
  const teslaCamDirectory = path.join(driveDirectory, 'TeslaCam');
  if (!existsSync(teslaCamDirectory)) return [];
  return readdirSync(teslaCamDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => {
      const absolutePath = path.join(parentPath, name);
      return { segments: path.relative(teslaCamDirectory, absolutePath).split(path.sep), name, absolutePath };
    });
}

export function createEventsCatalog(driveDirectory: string): HubCatalog {
  const filePathsByUrlPath = new Map<string, string>();
  const files = listDriveFiles(driveDirectory).filter(({ segments }) => parseCategory(segments[0] ?? ''));
  const filesById = groupBy(files, ({ segments }) => segments.slice(0, -1).join('_'));
  const entries = [...filesById].map(([id, eventFiles]) => {
    for (const { name, absolutePath } of eventFiles)
      filePathsByUrlPath.set(`/events/${id}/${name}`, absolutePath);
    const listedFiles = eventFiles.map(({ name, absolutePath }) => ({
      name,
      sizeBytes: statSync(absolutePath).size,
    }));
    return {
      id,
      kind: parseCategory(eventFiles[0]?.segments[0] ?? ''),
      startAt: eventFiles.flatMap(({ name }) => parseClipName(name)?.timestamp ?? []).sort()[0],
      sizeBytes: sumBy(listedFiles, (file) => file.sizeBytes),
      files: listedFiles,
    };
  });
  return { listingText: JSON.stringify(entries), filePathsByUrlPath };
}

/** Like teslausb, it lists every clip under RecentClips by date, the Saved and Sentry ones too. */
export function createTeslausbCatalog(driveDirectory: string): HubCatalog {
  const filePathsByListedPath = new Map<string, string>();
  for (const { segments, name, absolutePath } of listDriveFiles(driveDirectory)) {
    const category = parseCategory(segments[0] ?? '');
    if (category !== 'recent') filePathsByListedPath.set(segments.join('/'), absolutePath);
    if (category && parseClipName(name))
      filePathsByListedPath.set(`RecentClips/${name.slice(0, 10)}/${name}`, absolutePath);
  }
  return {
    listingText: [...filePathsByListedPath.keys()].map((listedPath) => `${listedPath}\n`).join(''),
    filePathsByUrlPath: new Map(
      [...filePathsByListedPath].map(([listedPath, filePath]) => [`/TeslaCam/${listedPath}`, filePath]),
    ),
  };
}
