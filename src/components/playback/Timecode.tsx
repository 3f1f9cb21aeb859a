import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDuration, formatHundredths, formatTimecode } from '../../domain/format/formatTime';
import { colors } from '../../domain/overlay/colors';
import { AppText } from '../../ui/AppText';
import type { Playback } from './playback';

type TimecodeProps = {
  playback: Playback;
  /** Adds the line "of 1:00". */
  durationMs?: number;
};

export function Timecode({ playback, durationMs }: TimecodeProps): ReactNode {
  const timeMs = useAtomValue(playback.eventTimeAtom);
  return (
    <View testID="playback-time">
      <AppText testID="timecode" variant="title" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {formatTimecode(timeMs)}
        <AppText variant="title" color={colors.textTertiary} isTabular>
          {formatHundredths(timeMs)}
        </AppText>
      </AppText>
      {durationMs !== undefined && (
        <AppText variant="caption" color={colors.textSecondary} isTabular>
          of {formatDuration(durationMs)}
        </AppText>
      )}
    </View>
  );
}
