import { createByteSource } from './fileHandles';

test('reads a batch in order, with one asynchronous read', async () => {
  const content = Uint8Array.of(10, 11, 12, 13, 14);
  const readBytesSync = (length) => content.slice(handle.offset, handle.offset + length);
  const handle = {
    size: 5,
    offset: 0,
    readBytesSync,
    readBytes: jest.fn(async (length) => readBytesSync(length)),
  };

  const results = await createByteSource(handle).readRanges([
    { offset: 3, length: 9 },
    { offset: 0, length: 1 },
    { offset: 1, length: 2 },
  ]);

  expect(results.map((bytes) => [...bytes])).toEqual([[13, 14], [10], [11, 12]]);
  expect(handle.readBytes).toHaveBeenCalledTimes(1);
});

test('closes a handle that has no size', () => {
  const handle = { size: null, close: jest.fn() };

  expect(() => createByteSource(handle)).toThrow('not seekable');
  expect(handle.close).toHaveBeenCalled();
});
