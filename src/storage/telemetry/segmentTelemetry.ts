import { readBytes } from '../../domain/files/byteSource';
import { StorageError } from '../../domain/files/storageError';
import type { TimelineSegment } from '../../domain/recording/eventTimeline';
import { formatFileTimestamp } from '../../domain/recording/fileNames';
import { readSegmentTelemetry, type OpenByteSource } from '../../domain/telemetry/readEventTelemetry';
import { decodeTelemetryCache, encodeTelemetryCache } from '../../domain/telemetry/telemetryCacheFormat';
import type { TelemetryTrack } from '../../domain/telemetry/telemetrySample';
import type { ContainerFiles } from '../../services/containerFiles';
import { readFromUri } from '../library/mediaAccess';

function getCachePath({ sourceEventId, timestamp }: TimelineSegment): string {
  return `telemetry/${sourceEventId}/${formatFileTimestamp(timestamp)}.bin`;
}

/** The clips hold the same data, so an absent cache file or a full disk costs only time. */
function ignoreStorageError(error: unknown): null {
  if (error instanceof StorageError) return null;
  throw error;
}

function readCache(files: ContainerFiles, segment: TimelineSegment): Promise<TelemetryTrack | null> {
  return readFromUri(files, files.getUri(getCachePath(segment)), async (source) =>
    decodeTelemetryCache(segment, await readBytes(source, 0, source.sizeBytes)),
  );
}

async function writeCache(
  files: ContainerFiles,
  segment: TimelineSegment,
  samples: TelemetryTrack,
): Promise<void> {
  const sink = await files.openByteSink(getCachePath(segment));
  await sink.writeBytes(0, encodeTelemetryCache(segment, samples)).finally(() => sink.close());
}

/** Opens the segment's clips only if it has no current cache file. A segment without telemetry is cached too. */
export async function loadSegmentTelemetry(
  files: ContainerFiles,
  segment: TimelineSegment,
  openByteSource: OpenByteSource,
  signal?: AbortSignal,
): Promise<TelemetryTrack> {
  const cachedSamples = await readCache(files, segment).catch(ignoreStorageError);
  if (cachedSamples) return cachedSamples;
  const samples = await readSegmentTelemetry(segment, openByteSource, signal);
  // After an abort the event may have been deleted, and the write would create its directory again.
  if (!signal?.aborted) await writeCache(files, segment, samples).catch(ignoreStorageError);
  return samples;
}
