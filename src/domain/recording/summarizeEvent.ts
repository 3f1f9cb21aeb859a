import { sumBy } from '../collections/sumBy';
import { createTimeline } from './createTimeline';
import type { EventSummary } from './eventSummary';
import type { TimelineSegment } from './eventTimeline';
import { isClipCopied, type Manifest } from './manifest';
import { getRootKind } from './sourceRootId';

export function summarizeSourceEvent(manifest: Manifest): EventSummary {
  const { id, kind, info, clips } = manifest;
  const { segments, durationMs, cameras, triggerCamera } = createTimeline([manifest]);
  const lastSegment = segments.at(-1) as TimelineSegment;
  const linkedClips = clips.filter((clip) => !isClipCopied(clip));
  const sizeBytes = sumBy(clips, (clip) => clip.sizeBytes + (clip.repairedCopy?.sizeBytes ?? 0));
  return {
    id,
    kind,
    mergedFrom: [id],
    startLocalTime: (segments[0] as TimelineSegment).timestamp,
    durationMs,
    isDurationEstimated: clips.some((clip) => clip.probe === null),
    lastSegmentLocalTime: lastSegment.timestamp,
    lastSegmentDurationMs: lastSegment.durationMs,
    sizeBytes,
    copiedBytes: sizeBytes - sumBy(linkedClips, (clip) => clip.sizeBytes),
    storageKind: getRootKind(linkedClips[0]?.location.rootId ?? '') ?? 'device',
    cameraCount: cameras.length,
    city: info?.city ?? null,
    street: info?.street ?? null,
    lat: info?.lat ?? null,
    lon: info?.lon ?? null,
    reason: info?.reason ?? null,
    triggerCamera,
    triggerLocalTime: info?.triggerLocalTime ?? null,
  };
}

/** Returns the summary of the event that plays `summaries` in the given order. */
export function combineSummaries(summaries: readonly EventSummary[]): EventSummary {
  const firstSummary = summaries[0] as EventSummary;
  const lastSummary = summaries.at(-1) as EventSummary;
  const describedSummary = summaries.find(
    (summary) => summary.reason ?? summary.triggerLocalTime ?? summary.city,
  );
  return {
    ...(describedSummary ?? firstSummary),
    id: firstSummary.id,
    kind: summaries.find((summary) => summary.kind !== 'recent')?.kind ?? 'recent',
    mergedFrom: summaries.flatMap((summary) => summary.mergedFrom),
    startLocalTime: firstSummary.startLocalTime,
    durationMs: sumBy(summaries, (summary) => summary.durationMs),
    isDurationEstimated: summaries.some((summary) => summary.isDurationEstimated),
    lastSegmentLocalTime: lastSummary.lastSegmentLocalTime,
    lastSegmentDurationMs: lastSummary.lastSegmentDurationMs,
    sizeBytes: sumBy(summaries, (summary) => summary.sizeBytes),
    copiedBytes: sumBy(summaries, (summary) => summary.copiedBytes),
    storageKind: summaries.find((summary) => summary.storageKind !== 'device')?.storageKind ?? 'device',
    cameraCount: Math.max(...summaries.map((summary) => summary.cameraCount)),
  };
}

export function summarizeEvent(manifests: readonly Manifest[]): EventSummary {
  return combineSummaries(manifests.map(summarizeSourceEvent));
}
