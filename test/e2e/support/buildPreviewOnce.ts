import { buildPreview } from '../../../dev/expoCommand';

/** `REUSE_PREVIEW_BUILD=1` skips the build while only tests change. */
export default async function buildPreviewOnce() {
  if (!process.env.REUSE_PREVIEW_BUILD) await buildPreview();
}
