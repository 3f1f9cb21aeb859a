import { BoxParser, DataStream, type MultiBufferStream } from 'mp4box';
import { MalformedMp4Error } from './boxes';

type BoxClasses = typeof BoxParser.box;

type ParsedBoxType =
  | 'mvhd'
  | 'tkhd'
  | 'mdhd'
  | 'elst'
  | 'stts'
  | 'ctts'
  | 'stsc'
  | 'stsz'
  | 'stz2'
  | 'stco'
  | 'co64'
  | 'trex'
  | 'tfhd'
  | 'tfdt'
  | 'trun';

/**
 * Parses one box with mp4box. It gets single boxes instead of the whole `moov`, because a table then ends
 * with its own bytes whatever count it declares, and no object is built for each sample of each track.
 */
export function parseBox<Type extends ParsedBoxType>(
  type: Type,
  body: Uint8Array,
): InstanceType<BoxClasses[Type]> {
  const box = new BoxParser.box[type](body.length);
  box.hdr_size = 0;
  box.start = 0;
  try {
    box.parse(new DataStream(new Uint8Array(body).buffer) as MultiBufferStream);
  } catch (error) {
    throw new MalformedMp4Error(`${type} body of ${body.length} bytes is incomplete`, { cause: error });
  }
  return box as InstanceType<BoxClasses[Type]>;
}
