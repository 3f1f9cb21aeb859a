import { useAtomValue } from 'jotai';
import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Playback } from '../../../components/playback/playback';
import { PlayButton } from '../../../components/playback/PlayButton';
import { Timecode } from '../../../components/playback/Timecode';
import { colors } from '../../../domain/overlay/colors';
import { AppPressable } from '../../../ui/AppPressable';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { OptionSheet } from '../../../ui/OptionSheet';
import { sizes } from '../../../ui/tokens';
import type { PlayerMode } from '../usePlayerMode';

type TransportProps = { playback: Playback; durationMs: number; width: number; mode: PlayerMode };

const RATE_OPTIONS = [0.25, 0.5, 1, 2, 4, 8].map((rate) => ({ value: rate, label: `${rate}×` }));
/** A narrower row leaves fullscreen to the tap on the picture. */
const MIN_WIDTH_WITH_FULLSCREEN_BUTTON = 320;

export function Transport({ playback, durationMs, width, mode }: TransportProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <Timecode playback={playback} durationMs={durationMs} />
      </View>
      <View style={styles.center}>
        <IconButton
          icon={StepBack}
          iconSize={22}
          accessibilityLabel="Previous frame"
          onPress={() => playback.stepFrames(-1)}
        />
        <PlayButton playback={playback} />
        <IconButton
          icon={StepForward}
          iconSize={22}
          accessibilityLabel="Next frame"
          onPress={() => playback.stepFrames(1)}
        />
      </View>
      <View style={styles.trailing}>
        <RateButton playback={playback} />
        {width >= MIN_WIDTH_WITH_FULLSCREEN_BUTTON && (
          <IconButton
            icon={mode.isFullscreen ? Minimize : Maximize}
            iconSize={20}
            accessibilityLabel={mode.isFullscreen ? 'Exit fullscreen' : 'Enter fullscreen'}
            onPress={mode.toggleFullscreen}
            style={styles.fullscreenButton}
          />
        )}
      </View>
    </View>
  );
}

function RateButton({ playback }: { playback: Playback }): ReactNode {
  const { rate } = useAtomValue(playback.stateAtom);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <AppPressable
        accessibilityLabel={`Playback speed, ${rate}×`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.rateButton}
      >
        <View style={styles.ratePill}>
          <AppText
            variant="label"
            color={rate === 1 ? colors.textPrimary : colors.accent}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {rate}×
          </AppText>
        </View>
      </AppPressable>
      <OptionSheet
        isVisible={isSheetVisible}
        title="Playback speed"
        options={RATE_OPTIONS}
        value={rate}
        onChange={playback.setRate}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flexGrow: 1, width: 100 },
  center: {
    flexShrink: 1,
    width: 160,
    minWidth: 140,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  trailing: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  rateButton: { height: sizes.touchTarget, justifyContent: 'center' },
  ratePill: {
    width: 48,
    height: sizes.chip,
    borderRadius: sizes.chip / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
  fullscreenButton: { marginRight: -8 },
});
