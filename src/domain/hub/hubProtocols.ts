import { z } from 'zod';
import { groupBy } from '../collections/groupBy';
import { StorageError } from '../files/storageError';
import type { ListedDirectory } from '../import/listing';
import { isIgnoredDirectory, parseCategory } from '../recording/fileNames';

export const HUB_PROTOCOL_NAMES = ['teslausb', 'events'] as const;

export type HubProtocolName = (typeof HUB_PROTOCOL_NAMES)[number];

/** The `directoryPath` of a listed directory is its URL path on the hub, percent-encoded. */
export type HubProtocol = {
  /** A GET whose body `isIdentifiedBy` recognizes. */
  identityPath: string;
  isIdentifiedBy: (text: string) => boolean;
  listingPath: string;
  /** Returns one function per entry, so that a long listing is validated in steps. An invalid entry gives null. */
  parseListing: (text: string) => (() => ListedDirectory | null)[];
};

/** 5,000 events of ten minutes take about 20 MB. */
export const MAX_LISTING_BYTES = 64e6;
const MAX_FILES_PER_EVENT = 20_000;
const MAX_FILE_BYTES = 4e9;
const MAX_TESLAUSB_PATH_DEPTH = 4;

/** One segment of a path. Printable ASCII only, and never "." or "..". */
const PATH_SEGMENT_PATTERN = /^(?!\.{1,2}$)[ -.0-[\]-~]{1,255}$/;

const CATEGORY_DIRECTORY_NAMES = new Map([
  ['recent', 'RecentClips'],
  ['saved', 'SavedClips'],
  ['sentry', 'SentryClips'],
]);

const eventEntrySchema = z.object({
  // An id can hold a slash, because it is percent-encoded as a whole.
  id: z.union([z.string().regex(/^(?!\.{1,2}$)[ -~]{1,255}$/), z.int().transform(String)]),
  kind: z.string(),
  files: z
    .array(z.object({ name: z.string(), sizeBytes: z.int().min(0).max(MAX_FILE_BYTES) }))
    .max(MAX_FILES_PER_EVENT),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parseEventEntry(entry: unknown): ListedDirectory | null {
  const { data } = eventEntrySchema.safeParse(entry);
  if (!data) return null;
  return {
    directoryPath: `events/${encodeURIComponent(data.id)}`,
    lineage: [CATEGORY_DIRECTORY_NAMES.get(data.kind.toLowerCase()) ?? '', data.id],
    files: data.files.filter(({ name }) => PATH_SEGMENT_PATTERN.test(name)),
  };
}

function parseEventsListing(text: string): (() => ListedDirectory | null)[] {
  const entries = parseJson(text);
  if (!Array.isArray(entries))
    throw new StorageError('inputOutput', 'the body of GET /events is not a JSON array');
  return entries.map((entry: unknown) => () => parseEventEntry(entry));
}

function parseTeslausbListing(text: string): (() => ListedDirectory)[] {
  const paths = text
    .split(/\r?\n/)
    .map((line) => line.split('/'))
    .filter((segments) => segments.length >= 2 && segments.length <= MAX_TESLAUSB_PATH_DEPTH)
    .filter((segments) => segments.every((segment) => PATH_SEGMENT_PATTERN.test(segment)))
    .map((segments) => ({ lineage: segments.slice(0, -1), name: segments.at(-1) as string }))
    .filter(({ lineage }) => !lineage.some(isIgnoredDirectory));
  // teslausb lists every Saved and Sentry clip again under RecentClips.
  const isRecent = ({ lineage }: (typeof paths)[number]): boolean =>
    parseCategory(lineage[0] ?? '') === 'recent';
  const eventFileNames = new Set(paths.filter((path) => !isRecent(path)).map(({ name }) => name));
  const uniquePaths = paths.filter((path) => !isRecent(path) || !eventFileNames.has(path.name));
  return [...groupBy(uniquePaths, ({ lineage }) => lineage.join('/'))]
    .sort(([firstPath], [secondPath]) => (firstPath < secondPath ? 1 : -1))
    .map(([directoryPath, files]) => () => {
      const lineage = directoryPath.split('/');
      return {
        directoryPath: ['TeslaCam', ...lineage].map(encodeURIComponent).join('/'),
        lineage,
        files: files.map(({ name }) => ({ name, sizeBytes: null })),
      };
    });
}

export const HUB_PROTOCOLS: Record<HubProtocolName, HubProtocol> = {
  // The other scripts in cgi-bin change the hub's state, and are never called.
  teslausb: {
    identityPath: 'cgi-bin/config.sh',
    isIdentifiedBy: (text) => z.object({ has_cam: z.enum(['yes', 'no']) }).safeParse(parseJson(text)).success,
    listingPath: 'cgi-bin/videolist.sh',
    parseListing: parseTeslausbListing,
  },
  events: {
    identityPath: 'events',
    isIdentifiedBy(text) {
      const entries = parseJson(text);
      return Array.isArray(entries) && (entries.length === 0 || entries.some(parseEventEntry));
    },
    listingPath: 'events',
    parseListing: parseEventsListing,
  },
};
