import { View } from 'react-native';
import type { VideoPlayer, VideoPlayerListener, VideoPlayers } from '../src/services/videoPlayers';

export type FakeVideoPlayer = VideoPlayer & {
  uri: string;
  hasAudio: boolean;
  listener: VideoPlayerListener;
  isPlaying: boolean;
  /** The target of the last seek. */
  clipTimeMs: number;
  rate: number;
};

/** Players for component tests. Each is ready at once and reports no position, so the clock runs freely. */
export function createFakeVideoPlayers(): VideoPlayers & { openPlayers: Set<FakeVideoPlayer> } {
  const openPlayers = new Set<FakeVideoPlayer>();
  return {
    openPlayers,
    PlayerView: () => <View testID="video" />,
    createPlayer({ uri }, hasAudio, listener) {
      const player: FakeVideoPlayer = {
        uri,
        hasAudio,
        listener,
        isPlaying: false,
        clipTimeMs: 0,
        rate: 1,
        play: () => (player.isPlaying = true),
        pause: () => (player.isPlaying = false),
        seek: (clipTimeMs) => (player.clipTimeMs = clipTimeMs),
        setRate: (rate) => (player.rate = rate),
        setScrubbing: () => undefined,
        release: () => openPlayers.delete(player),
      };
      openPlayers.add(player);
      void Promise.resolve().then(() => listener.onReadyChange(true));
      return player;
    },
  };
}
