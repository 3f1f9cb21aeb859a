import { useAtomValue } from 'jotai';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/IconButton';
import { sizes } from '../../ui/tokens';
import type { Playback } from './playback';

export function PlayButton({
  playback,
  size = sizes.button,
}: {
  playback: Playback;
  size?: number;
}): ReactNode {
  const { isPlaying } = useAtomValue(playback.stateAtom);
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
      variant="light"
      size={size}
      iconSize={Math.round(size * 0.42)}
      isFilled
      onPress={playback.togglePlaying}
    />
  );
}
