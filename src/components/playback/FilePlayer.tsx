import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CONTAINER_ROOT_ID } from '../../domain/files/fileLocation';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import { toLocalTimestamp } from '../../domain/time/localTimestamp';
import type { ContainerFiles } from '../../services/containerFiles';
import { useServices } from '../../services/services';
import { probeUri } from '../../storage/library/mediaAccess';
import { StateView } from '../../ui/StateView';
import { radius, sizes, spacing } from '../../ui/tokens';
import { SeekBar } from '../timeline/SeekBar';
import { CameraView } from './CameraView';
import { PlayButton } from './PlayButton';
import { Timecode } from './Timecode';
import { usePlayback } from './usePlayback';
import { usePlaybackShortcuts } from './usePlaybackShortcuts';

type FilePlayerProps = {
  /** Container path of an MP4 file. */
  path: string;
  /** Defaults to filling the parent. */
  style?: StyleProp<ViewStyle>;
};

/** Returns the file as an event with one front clip, or null if it is unreadable. */
async function readFileTimeline(files: ContainerFiles, path: string): Promise<EventTimeline | null> {
  const probe = await probeUri(files, files.getUri(path)).catch(() => null);
  if (probe?.status !== 'ok') return null;
  const location = { rootId: CONTAINER_ROOT_ID, filePath: path };
  const clip = { ...probe, camera: 'front', location, sizeBytes: 0, startMs: 0, repairedFrom: null } as const;
  const { durationMs } = probe;
  return {
    durationMs,
    cameras: ['front'],
    segments: [
      { sourceEventId: path, timestamp: toLocalTimestamp(0), startMs: 0, durationMs, clips: { front: clip } },
    ],
    triggerEventTimeMs: null,
    triggerCamera: null,
    utcOffsetMinutes: null,
  };
}

/** Plays one video file with its own controls. */
export function FilePlayer({ path, style = styles.fill }: FilePlayerProps): ReactNode {
  const { files } = useServices();
  const [result, setResult] = useState<{ path: string; timeline: EventTimeline | null } | null>(null);
  useEffect(() => {
    let isCurrent = true;
    void readFileTimeline(files, path).then((timeline) => isCurrent && setResult({ path, timeline }));
    return () => void (isCurrent = false);
  }, [files, path]);

  if (result?.path !== path) return <View style={style} />;
  return (
    <View style={style}>
      {result.timeline ? (
        <LoadedFilePlayer timeline={result.timeline} />
      ) : (
        <StateView
          icon={VideoOff}
          isCompact
          title="This video can't be played"
          message="Its file is missing or damaged."
        />
      )}
    </View>
  );
}

function LoadedFilePlayer({ timeline }: { timeline: EventTimeline }): ReactNode {
  const playback = usePlayback({ timeline, shouldAutoplay: true });
  usePlaybackShortcuts(playback);
  return (
    <>
      <CameraView playback={playback} camera="front" isPrimary fit="contain" style={styles.video} />
      <View style={styles.controls}>
        <PlayButton playback={playback} size={sizes.touchTarget} />
        <SeekBar playback={playback} durationMs={timeline.durationMs} />
        <Timecode playback={playback} durationMs={timeline.durationMs} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  video: { flex: 1, borderRadius: radius.tool },
  controls: { paddingTop: spacing.card, flexDirection: 'row', alignItems: 'center', gap: spacing.screen },
});
