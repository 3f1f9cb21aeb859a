import { createDataView } from './boxes';

export const ENCRYPTION_HEADER_BYTES = 24;

const ENCRYPTION_MARKER = 0x3c81b7f5;
const ENCRYPTION_PAGE_BYTES = 0x1000;

/** `header` is the start of a clip, an event.json or a thumb.png: the car encrypts all three alike. */
export function hasEncryptionHeader(header: Uint8Array): boolean {
  if (header.length < ENCRYPTION_HEADER_BYTES) return false;
  const view = createDataView(header);
  return (
    (view.getUint32(8) ^ view.getUint32(12)) === ENCRYPTION_MARKER &&
    view.getUint32(20) === ENCRYPTION_PAGE_BYTES
  );
}
