import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayButton } from '../../../components/playback/PlayButton';
import { Timecode } from '../../../components/playback/Timecode';
import { getProjectTimeMapping } from '../../../domain/edit/projectTimes';
import { formatDuration } from '../../../domain/format/formatTime';
import { colors } from '../../../domain/overlay/colors';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { sizes, spacing } from '../../../ui/tokens';
import { useLayoutSize } from '../../../ui/useLayoutSize';
import type { Editor } from '../useEditor';
import { FilmstripTrack, TRACK_HEIGHT } from './FilmstripTrack';
import { HANDLE_WIDTH } from '../../../components/timeline/RangeHandle';

export function EditorTimeline({ editor }: { editor: Editor }): ReactNode {
  const { project, timeline, playback } = editor;
  const [{ width: trackWidth }, onTrackLayout] = useLayoutSize();
  const lengthText = formatDuration(getProjectTimeMapping(project, timeline).outputDurationMs);
  return (
    <View style={styles.timeline}>
      <View style={styles.transport}>
        <PlayButton playback={playback} size={sizes.touchTarget} />
        <View style={styles.timecode}>
          <Timecode playback={playback} />
        </View>
        <IconButton
          icon={StepBack}
          iconSize={20}
          accessibilityLabel="Previous frame"
          onPress={() => playback.stepFrames(-1)}
        />
        <IconButton
          icon={StepForward}
          iconSize={20}
          accessibilityLabel="Next frame"
          onPress={() => playback.stepFrames(1)}
        />
        <View
          accessible
          aria-label={`Final length ${lengthText}`}
          testID="final-length"
          style={styles.length}
        >
          <AppText variant="caption" color={colors.textSecondary}>
            Final length{' '}
          </AppText>
          <AppText variant="label" isTabular>
            {lengthText}
          </AppText>
        </View>
      </View>
      <View testID="editor-filmstrip" style={styles.track} onLayout={onTrackLayout}>
        {trackWidth > 0 && <FilmstripTrack editor={editor} width={trackWidth} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: spacing.row, paddingTop: spacing.card },
  transport: { flexDirection: 'row', alignItems: 'center' },
  timecode: { minWidth: 88, marginLeft: spacing.row, flexShrink: 1 },
  length: { flex: 1, alignItems: 'flex-end' },
  track: { height: TRACK_HEIGHT, marginHorizontal: HANDLE_WIDTH },
});
