import { atom, type Atom } from 'jotai';
import { analyzeDrive, type DriveAnalysis } from '../../domain/analysis/analyzeDrive';
import { StorageError } from '../../domain/files/storageError';
import {
  findSegmentAt,
  type EventTimeline,
  type TimelineSegment,
} from '../../domain/recording/eventTimeline';
import { joinSegmentTracks, type OpenByteSource } from '../../domain/telemetry/readEventTelemetry';
import type { TelemetryTrack } from '../../domain/telemetry/telemetrySample';
import { getServices } from '../../services/services';
import { openByteSourceAtom, requiresDownload } from '../library/mediaAccess';
import type { StoreAccess } from '../storeAccess';
import { loadSegmentTelemetry } from './segmentTelemetry';

export type EventTelemetry = {
  status: 'loading' | 'ready' | 'none';
  /** Empty unless `status` is `ready`. */
  track: TelemetryTrack;
  analysis: DriveAnalysis | null;
  /** False while segments are being read, and while a segment is not downloaded or cannot be read. */
  isComplete: boolean;
};

const LOADING_TELEMETRY: EventTelemetry = { status: 'loading', track: [], analysis: null, isComplete: false };

/** The wait before a segment is tried again whose drive was unplugged or whose download was evicted. */
const RETRY_DELAY_MS = 3000;

/** An export probes only the cameras that it needs. */
function isProbed(segment: TimelineSegment): boolean {
  const statuses = Object.values(segment.clips).map(({ status }) => status);
  return statuses.includes('ok') || !statuses.includes('unprobed');
}

/** Orders the probed segments by their distance from the trigger, which is where the player opens. */
function listSegmentsToLoad(timeline: EventTimeline): TimelineSegment[] {
  const { startMs } = findSegmentAt(timeline, timeline.triggerEventTimeMs ?? 0);
  return timeline.segments
    .filter(isProbed)
    .sort((first, second) => Math.abs(first.startMs - startMs) - Math.abs(second.startMs - startMs));
}

function createOpenerWithoutDownload(store: StoreAccess): OpenByteSource {
  return async (location) => {
    if (!requiresDownload(store, location)) return store.set(openByteSourceAtom, location);
    throw new StorageError('sourceUnavailable', `filePath ${location.filePath} is not downloaded`);
  };
}

/** Reads `timeline` in the background and calls `publish` as the track grows, until `signal` aborts. */
function loadInBackground(
  store: StoreAccess,
  timeline: EventTimeline,
  publish: (telemetry: EventTelemetry) => void,
  signal: AbortSignal,
): void {
  const { files } = getServices(store.get);
  const openByteSource = createOpenerWithoutDownload(store);
  const tracksBySegment = new Map<TimelineSegment, TelemetryTrack>();
  let publishedCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  function publishTrack(isPassFinished: boolean): void {
    const track = joinSegmentTracks(
      timeline,
      timeline.segments.map((segment) => tracksBySegment.get(segment)),
    );
    if (track.length === 0 && !isPassFinished) return;
    publishedCount = tracksBySegment.size;
    const isComplete = publishedCount === timeline.segments.length;
    publish({
      status: track.length > 0 ? 'ready' : 'none',
      track,
      analysis: analyzeDrive(track),
      isComplete,
    });
  }

  async function loadSegments(segments: TimelineSegment[]): Promise<void> {
    for (const segment of segments) {
      const samples = await loadSegmentTelemetry(files, segment, openByteSource, signal).catch(
        (error: unknown) => {
          if (error instanceof StorageError) return null;
          throw error;
        },
      );
      if (signal.aborted) return;
      if (samples) tracksBySegment.set(segment, samples);
      // Each publication analyzes the whole track, so doubling keeps the total work linear.
      if (samples && tracksBySegment.size >= 2 * publishedCount) publishTrack(false);
    }
    if (tracksBySegment.size > publishedCount) publishTrack(true);
    const failedSegments = segments.filter((segment) => !tracksBySegment.has(segment));
    if (failedSegments.length > 0)
      retryTimer = setTimeout(() => void loadSegments(failedSegments), RETRY_DELAY_MS);
  }

  void loadSegments(listSegmentsToLoad(timeline));
}

function createEventTelemetryAtom(timeline: EventTimeline): Atom<EventTelemetry> {
  const stateAtom = atom(LOADING_TELEMETRY);
  const telemetryAtom = atom(
    (get) => get(stateAtom),
    (get, set, signal: AbortSignal) => {
      signal.addEventListener('abort', () => set(stateAtom, LOADING_TELEMETRY));
      loadInBackground({ get, set }, timeline, (telemetry) => set(stateAtom, telemetry), signal);
    },
  );
  telemetryAtom.onMount = (startLoading) => {
    const controller = new AbortController();
    startLoading(controller.signal);
    return () => controller.abort();
  };
  return telemetryAtom;
}

const telemetryAtomsByTimeline = new WeakMap<EventTimeline, Atom<EventTelemetry>>();

/**
 * The same `timeline` object gives the same atom. It loads while it has a subscriber, releases its track
 * afterwards, and never downloads a clip.
 */
export function getEventTelemetryAtom(timeline: EventTimeline): Atom<EventTelemetry> {
  const telemetryAtom = telemetryAtomsByTimeline.get(timeline) ?? createEventTelemetryAtom(timeline);
  telemetryAtomsByTimeline.set(timeline, telemetryAtom);
  return telemetryAtom;
}

/** Resolves to the track of every probed segment, and downloads clips if needed. Rejects with a `StorageError`. */
export const loadEventTrackAtom = atom(
  null,
  async (get, set, timeline: EventTimeline, signal?: AbortSignal): Promise<TelemetryTrack> => {
    const { files } = getServices(get);
    const openByteSource: OpenByteSource = (location) => set(openByteSourceAtom, location);
    const segmentTracks: TelemetryTrack[] = [];
    for (const segment of timeline.segments) {
      segmentTracks.push(
        isProbed(segment) ? await loadSegmentTelemetry(files, segment, openByteSource, signal) : [],
      );
    }
    return joinSegmentTracks(timeline, segmentTracks);
  },
);
