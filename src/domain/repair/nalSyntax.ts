export type VideoCodec = 'avc' | 'hevc';

/** A `prefix` unit precedes the slices of its frame, and a `suffix` unit follows them. */
export type NalKind = 'slice' | 'keySlice' | 'sei' | 'sps' | 'pps' | 'prefix' | 'suffix';

export type NalSyntax = {
  headerBytes: number;
  /** Indexed by the first header byte. Undefined for a value that no camera stream holds. */
  kindsByHeader: readonly (NalKind | undefined)[];
};

export const NAL_LENGTH_BYTES = 4;

// `nal_ref_idc` has to be 0 for some types and above 0 for others, which rejects most garbage.
const AVC_REFERENCE_KINDS: Record<number, NalKind> = { 1: 'slice', 5: 'keySlice', 7: 'sps', 8: 'pps' };
const AVC_NON_REFERENCE_KINDS: Record<number, NalKind> = {
  1: 'slice',
  6: 'sei',
  9: 'prefix',
  10: 'suffix',
  11: 'suffix',
  12: 'suffix',
};

function classifyAvcHeader(header: number): NalKind | undefined {
  return (header >> 5 === 0 ? AVC_NON_REFERENCE_KINDS : AVC_REFERENCE_KINDS)[header & 0x1f];
}

function classifyHevcHeader(header: number): NalKind | undefined {
  const type = header >> 1;
  const isBaseLayer = (header & 1) === 0;
  if (!isBaseLayer) return undefined;
  if (type <= 9) return 'slice';
  if (type >= 16 && type <= 21) return 'keySlice';
  if (type >= 32 && type <= 35) return 'prefix';
  if (type === 39) return 'sei';
  return type >= 36 && type <= 40 ? 'suffix' : undefined;
}

/** The first bit of a header is always 0. */
function createKindTable(classifyHeader: (header: number) => NalKind | undefined): (NalKind | undefined)[] {
  return Array.from({ length: 0x80 }, (_, header) => classifyHeader(header));
}

export const NAL_SYNTAXES: Record<VideoCodec, NalSyntax> = {
  avc: { headerBytes: 1, kindsByHeader: createKindTable(classifyAvcHeader) },
  hevc: { headerBytes: 2, kindsByHeader: createKindTable(classifyHevcHeader) },
};
