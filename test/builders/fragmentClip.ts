import { BufferSource, BufferTarget, Conversion, Input, MP4, Mp4OutputFormat, Output } from 'mediabunny';

/** Copies the packets of `clip` into a fragmented MP4 file, with a fragment for each key frame. */
export async function fragmentClip(clip: Uint8Array) {
  const input = new Input({ source: new BufferSource(clip), formats: [MP4] });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'fragmented' }),
    target: new BufferTarget(),
  });
  await (await Conversion.init({ input, output })).execute();
  return Buffer.from(output.target.buffer!);
}
