import type { ByteSource } from '../files/byteSource';
import { createDataView, findBox, findBoxes, locateBox, readBoxBody, requireBox } from './boxes';
import { parseBox } from './parseBox';
import { MAX_SAMPLE_COUNT, type SampleTable } from './sampleTable';

type SampleDefaults = { duration: number; size: number };

type FragmentedTrack = { trackId: number; defaults: SampleDefaults; table: SampleTable; endTime: number };

const TFHD_HAS_BASE_OFFSET = 0x01;
const TRUN_HAS_DATA_OFFSET = 0x01;
const TRUN_HEADER_BYTES = 8;
const TRUN_COUNT_OFFSET = 4;

/** Appends the samples of a fragmented file, such as a screen recording, up to the first incomplete one. */
export async function appendFragmentSamples(
  source: ByteSource,
  mvexBody: Uint8Array,
  trackId: number,
  table: SampleTable,
): Promise<void> {
  const trex = findBoxes(mvexBody, 'trex')
    .map((body) => parseBox('trex', body))
    .find((box) => box.track_id === trackId);
  const track: FragmentedTrack = {
    trackId,
    defaults: { duration: trex?.default_sample_duration ?? 0, size: trex?.default_sample_size ?? 0 },
    table,
    endTime: table.durations.reduce((sum, duration) => sum + duration, 0),
  };

  let moof = await locateBox(source, 'moof');
  while (moof && moof.endOffset <= source.sizeBytes) {
    for (const trafBody of findBoxes(await readBoxBody(source, moof), 'traf')) {
      if (!appendTrackFragment(track, trafBody, moof.offset, source.sizeBytes)) return;
    }
    moof = await locateBox(source, 'moof', moof.endOffset);
  }
}

/** Returns false if a sample passes `fileSizeBytes` or `MAX_SAMPLE_COUNT`. */
function appendTrackFragment(
  track: FragmentedTrack,
  trafBody: Uint8Array,
  moofOffset: number,
  fileSizeBytes: number,
): boolean {
  const { table, defaults } = track;
  const tfhd = parseBox('tfhd', requireBox(trafBody, 'tfhd'));
  if (tfhd.track_id !== track.trackId) return true;
  const tfdtBody = findBox(trafBody, 'tfdt');
  if (tfdtBody) track.endTime = parseBox('tfdt', tfdtBody).baseMediaDecodeTime;
  const baseOffset = tfhd.flags & TFHD_HAS_BASE_OFFSET ? tfhd.base_data_offset : moofOffset;

  let offset = baseOffset;
  for (const trunBody of findBoxes(trafBody, 'trun')) {
    if (trunBody.length < TRUN_HEADER_BYTES) return false;
    const count = createDataView(trunBody).getUint32(TRUN_COUNT_OFFSET);
    if (table.sizes.length + count > MAX_SAMPLE_COUNT) return false;
    const trun = parseBox('trun', trunBody);
    if (trun.flags & TRUN_HAS_DATA_OFFSET) offset = baseOffset + trun.data_offset;
    for (let index = 0; index < count; index += 1) {
      const size = trun.sample_size[index] ?? (tfhd.default_sample_size || defaults.size);
      const duration = trun.sample_duration[index] ?? (tfhd.default_sample_duration || defaults.duration);
      if (offset < 0 || offset + size > fileSizeBytes) return false;
      table.offsets.push(offset);
      table.sizes.push(size);
      table.compositionTimes.push(track.endTime + (trun.sample_composition_time_offset[index] ?? 0));
      table.durations.push(duration);
      offset += size;
      track.endTime += duration;
    }
  }
  return true;
}
