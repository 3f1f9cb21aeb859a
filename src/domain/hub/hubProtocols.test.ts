import * as fc from 'fast-check';
import { createEventFinder } from '../import/eventFinder';
import { createAuthorizationHeaders } from './hubHttp';
import { HUB_PROTOCOLS, type HubProtocolName } from './hubProtocols';

const CLIP_NAME = '2026-11-15_09-00-00-front.mp4';
const ENTRY = {
  id: 'a1',
  kind: 'sentry',
  startAt: '2026-11-15T09:00:00Z',
  sizeBytes: 5,
  files: [{ name: CLIP_NAME, sizeBytes: 5 }],
};

const parseListing = (protocol: HubProtocolName, text: string) =>
  HUB_PROTOCOLS[protocol].parseListing(text).map((parseEntry) => parseEntry());
const parseEntries = (...entries: unknown[]) => parseListing('events', JSON.stringify(entries));

function listClipPaths(directories: ReturnType<typeof parseListing>) {
  const finder = createEventFinder();
  const events = directories.flatMap((directory) => (directory ? finder.addDirectory(directory).events : []));
  return [...events, ...finder.finish()].flat().flatMap(({ clips }) => clips.map((clip) => clip.filePath));
}

test('reads an entry of GET /events', () => {
  expect(parseEntries(ENTRY)).toEqual([
    {
      directoryPath: 'events/a1',
      lineage: ['SentryClips', 'a1'],
      files: [{ name: CLIP_NAME, sizeBytes: 5 }],
    },
  ]);
});

test('keeps an id inside one path segment', () => {
  expect(parseEntries({ ...ENTRY, id: '../x?y#z' })[0]?.directoryPath).toBe('events/..%2Fx%3Fy%23z');
});

test.each([{ id: '..' }, { id: '' }, { files: undefined }, { files: [{ name: CLIP_NAME, sizeBytes: -1 }] }])(
  'skips an entry with %j and keeps the next',
  (overrides) => {
    expect(parseEntries({ ...ENTRY, ...overrides }, ENTRY).map(Boolean)).toEqual([false, true]);
  },
);

test('drops a file name that is a path', () => {
  const files = [`../${CLIP_NAME}`, `..\\${CLIP_NAME}`, '..'].map((name) => ({ name, sizeBytes: 5 }));

  expect(parseEntries({ ...ENTRY, files })[0]?.files).toEqual([]);
});

test('rejects a listing that is not an array', () => {
  expect(() => parseListing('events', '<html>')).toThrow('not a JSON array');
});

test('lists a teslausb clip once although it appears again under RecentClips', () => {
  const lines = [
    `RecentClips/2026-11-15/${CLIP_NAME}`,
    'RecentClips/2026-11-15/2026-11-15_12-00-00-front.mp4',
    `SentryClips/2026-11-15_09-00-20/${CLIP_NAME}`,
  ];

  expect(listClipPaths(parseListing('teslausb', `${lines.join('\r\n')}\r\n`))).toEqual([
    `TeslaCam/SentryClips/2026-11-15_09-00-20/${CLIP_NAME}`,
    'TeslaCam/RecentClips/2026-11-15/2026-11-15_12-00-00-front.mp4',
  ]);
});

test.each([
  ['teslausb', '{"has_cam":"no"}', true],
  ['teslausb', '{"status":"ok"}', false],
  ['events', '[]', true],
  ['events', '[{"title":"Calendar entry"}]', false],
  ['events', '<html>', false],
] as const)('%s is identified by %s: %s', (protocol, text, isIdentified) => {
  expect(HUB_PROTOCOLS[protocol].isIdentifiedBy(text)).toBe(isIdentified);
});

test('encodes credentials as UTF-8', () => {
  expect(createAuthorizationHeaders({ username: 'test', password: '123£' })).toEqual({
    Authorization: 'Basic dGVzdDoxMjPCow==',
  });
});

describe('no listing names a file outside its directory', () => {
  const segment = fc.oneof(
    fc.constantFrom('..', '.', '', '%2e%2e', 'SavedClips', CLIP_NAME, 'a?b', '\\', '\ud800'),
    fc.string({ unit: 'binary' }),
  );
  const pathText = fc.array(segment, { maxLength: 5 }).map((segments) => segments.join('/'));
  const createPrefixPredicate = (prefix: string) => (filePath: string) =>
    new URL(filePath, 'http://127.0.0.1').pathname === `/${filePath}` && filePath.startsWith(prefix);

  test('of teslausb', () => {
    fc.assert(
      fc.property(fc.array(pathText), (lines) => {
        const text = lines.flatMap((line) => [line, `${line}/${CLIP_NAME}`]).join('\n');
        return listClipPaths(parseListing('teslausb', text)).every(createPrefixPredicate('TeslaCam/'));
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('of GET /events', () => {
    const file = fc.record({ name: fc.oneof(pathText, fc.constant(CLIP_NAME)), sizeBytes: fc.nat() });
    const entry = fc.oneof(fc.jsonValue(), fc.record({ id: pathText, kind: segment, files: fc.array(file) }));
    fc.assert(
      fc.property(fc.array(entry), (entries) =>
        listClipPaths(parseEntries(...entries)).every(createPrefixPredicate('events/')),
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
