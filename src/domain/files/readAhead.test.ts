import * as fc from 'fast-check';
import { createMemoryByteSource } from '../../../test/support/memoryByteSource';
import { readBytes } from './byteSource';
import { addReadAhead } from './readAhead';

const FILE = Uint8Array.from({ length: 100 }, (_, index) => index);

test('returns the same bytes as its source for any ranges', async () => {
  const ranges = fc.array(fc.record({ offset: fc.nat(110), length: fc.nat(40) }));
  const property = fc.asyncProperty(ranges, async (readRanges) => {
    const results = await addReadAhead(createMemoryByteSource(FILE), 16).readRanges(readRanges);
    expect(results).toEqual(readRanges.map(({ offset, length }) => FILE.subarray(offset, offset + length)));
  });

  await fc.assert(property, { seed: 1 });
});

test('reads its source again only for a range that leaves the block', async () => {
  const source = createMemoryByteSource(FILE);
  const readRanges = jest.spyOn(source, 'readRanges');
  const bufferedSource = addReadAhead(source, 16);

  for (const offset of [0, 12, 13]) await readBytes(bufferedSource, offset, 4);

  expect(readRanges.mock.calls).toEqual([[[{ offset: 0, length: 16 }]], [[{ offset: 13, length: 16 }]]]);
});
