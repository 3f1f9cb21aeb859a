import type { ByteSource } from '../files/byteSource';
import type { Size } from '../math/geometry';
import {
  createDataView,
  findBox,
  findBoxes,
  locateBox,
  MalformedMp4Error,
  readBoxBody,
  readFourCharacterCode,
  requireBox,
} from './boxes';
import { appendFragmentSamples } from './fragments';
import { parseBox } from './parseBox';
import { computePresentation, type Presentation } from './presentation';
import { parseSampleTable, type SampleTable } from './sampleTable';

export type NalFormat = {
  codec: 'avc' | 'hevc';
  /** The size of the length field before each NAL unit. */
  lengthBytes: number;
  /** The body of `avcC` or `hvcC`. */
  configuration: Uint8Array;
};

/** An MP4 or QuickTime file, described by its first video track. */
export type Movie = {
  /** Pixels, after the track's rotation. */
  displayedSize: Size;
  hasAudio: boolean;
  creationEpochMs: number | null;
  /** Null for a codec other than H.264 and HEVC. */
  nalFormat: NalFormat | null;
  samples: SampleTable;
  presentation: Presentation;
};

const HANDLER_TYPE_OFFSET = 8;
const STSD_HEADER_BYTES = 8;
const CODED_SIZE_OFFSET = STSD_HEADER_BYTES + 32;
const VISUAL_SAMPLE_ENTRY_BYTES = 78;
const NAL_CODECS = [
  { codec: 'avc', entryTypes: ['avc1', 'avc3'], configurationType: 'avcC', lengthSizeOffset: 4 },
  { codec: 'hevc', entryTypes: ['hvc1', 'hev1'], configurationType: 'hvcC', lengthSizeOffset: 21 },
] as const;
const FIXED_POINT_ONE = 0x10000;
const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;
const MAX_CREATION_EPOCH_MS = Date.UTC(2200, 0);

/** Reads box headers and `moov`, but no sample. Throws `MalformedMp4Error` if no frame can be shown. */
export async function readMovie(source: ByteSource): Promise<Movie> {
  const moov = await locateBox(source, 'moov');
  if (!moov) throw new MalformedMp4Error(`no moov box in sizeBytes ${source.sizeBytes}`);
  const moovBody = await readBoxBody(source, moov);
  const trakBodies = findBoxes(moovBody, 'trak');
  const trakBody = trakBodies.find((body) => getHandlerType(body) === 'vide');
  if (!trakBody) throw new MalformedMp4Error(`none of ${trakBodies.length} tracks is a video track`);

  const mvhd = parseBox('mvhd', requireBox(moovBody, 'mvhd'));
  const tkhd = parseBox('tkhd', requireBox(trakBody, 'tkhd'));
  const { timescale } = parseBox('mdhd', requireBox(trakBody, 'mdia/mdhd'));
  if (!timescale || !mvhd.timescale || !tkhd.matrix) {
    throw new MalformedMp4Error(
      `tkhd, timescale ${timescale} or movie timescale ${mvhd.timescale} is invalid`,
    );
  }

  const stblBody = requireBox(trakBody, 'mdia/minf/stbl');
  const stsdBody = requireBox(stblBody, 'stsd');
  const samples = parseSampleTable(stblBody, source.sizeBytes);
  const mvexBody = findBox(moovBody, 'mvex');
  if (mvexBody) await appendFragmentSamples(source, mvexBody, tkhd.track_id, samples);

  return {
    displayedSize: getDisplayedSize(tkhd, stsdBody),
    hasAudio: trakBodies.some((body) => getHandlerType(body) === 'soun'),
    creationEpochMs: convertCreationTime(mvhd.creation_time),
    nalFormat: findNalFormat(stsdBody),
    samples,
    presentation: computePresentation(trakBody, samples, mvhd.timescale, timescale),
  };
}

function getHandlerType(trakBody: Uint8Array): string | undefined {
  const hdlrBody = findBox(trakBody, 'mdia/hdlr');
  return hdlrBody && readFourCharacterCode(hdlrBody, HANDLER_TYPE_OFFSET);
}

function getDisplayedSize(tkhd: Size & { matrix: ArrayLike<number> }, stsdBody: Uint8Array): Size {
  if (stsdBody.length < CODED_SIZE_OFFSET + 4) {
    throw new MalformedMp4Error(`stsd body of ${stsdBody.length} bytes has no visual sample entry`);
  }
  // `tkhd` includes the pixel aspect ratio, but some muxers leave its size at 0.
  const view = createDataView(stsdBody);
  const width = Math.round(tkhd.width / FIXED_POINT_ONE) || view.getUint16(CODED_SIZE_OFFSET);
  const height = Math.round(tkhd.height / FIXED_POINT_ONE) || view.getUint16(CODED_SIZE_OFFSET + 2);
  if (!width || !height) throw new MalformedMp4Error(`width ${width} or height ${height} is 0`);
  const isQuarterTurn = Math.abs(tkhd.matrix[1] as number) > Math.abs(tkhd.matrix[0] as number);
  return isQuarterTurn ? { width: height, height: width } : { width, height };
}

function findNalFormat(stsdBody: Uint8Array): NalFormat | null {
  for (const { codec, entryTypes, configurationType, lengthSizeOffset } of NAL_CODECS) {
    const [entryBody] = entryTypes.flatMap((type) => findBoxes(stsdBody.subarray(STSD_HEADER_BYTES), type));
    const configuration =
      entryBody && findBox(entryBody.subarray(VISUAL_SAMPLE_ENTRY_BYTES), configurationType);
    const lengthSize = configuration?.[lengthSizeOffset];
    if (configuration && lengthSize !== undefined)
      return { codec, configuration, lengthBytes: (lengthSize & 3) + 1 };
  }
  return null;
}

/** Unconfirmed: the car writes the clip's start in UTC. Remuxing leaves 0, which gives null. */
function convertCreationTime(secondsSince1904: number): number | null {
  const epochMs = (secondsSince1904 - SECONDS_FROM_1904_TO_1970) * 1000;
  return epochMs > 0 && epochMs < MAX_CREATION_EPOCH_MS ? epochMs : null;
}
