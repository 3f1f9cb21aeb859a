import { createVideoPlayer, VideoView, type VideoPlayer as ExpoPlayer } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { MediaReference } from '../../domain/files/fileLocation';
import type {
  VideoPlayer,
  VideoPlayerListener,
  VideoPlayers,
  VideoPlayerViewProps,
} from '../../services/videoPlayers';

type ExpoVideoPlayer = VideoPlayer & { expoPlayer: ExpoPlayer };

const TIME_UPDATE_INTERVAL_S = 0.08;

// Android's default buffer would hold up to 131 MB for each of six players.
const BUFFER_OPTIONS = {
  preferredForwardBufferDuration: 3,
  minBufferForPlayback: 0.25,
  maxBufferBytes: 8_000_000,
};

// Media3's texts, and the code and description of AVFoundation's `decoderTemporarilyUnavailable`.
const DECODER_UNAVAILABLE_PATTERN = /decoder init failed|MediaCodecVideoRenderer|-11839|cannot decode/i;

function createPlayer(
  media: MediaReference,
  hasAudio: boolean,
  listener: VideoPlayerListener,
): ExpoVideoPlayer {
  const expoPlayer = createVideoPlayer(media, { videoChangeFrameRateStrategy: 'off' });
  expoPlayer.muted = !hasAudio;
  expoPlayer.audioMixingMode = hasAudio ? 'auto' : 'mixWithOthers';
  expoPlayer.bufferOptions = BUFFER_OPTIONS;
  expoPlayer.allowsExternalPlayback = false;

  const subscriptions = [
    expoPlayer.addListener('statusChange', ({ status, error }) => {
      if (status === 'error') {
        listener.onError(
          DECODER_UNAVAILABLE_PATTERN.test(error?.message ?? '') ? 'decoderUnavailable' : 'other',
        );
      } else if (status !== 'idle') {
        listener.onReadyChange(status === 'readyToPlay');
      }
    }),
    expoPlayer.addListener('playToEnd', () => listener.onEnded()),
    // Reading `currentTime` would block on Android's main thread.
    expoPlayer.addListener('timeUpdate', ({ currentTime }) => listener.onTimeUpdate(currentTime * 1000)),
  ];

  return {
    expoPlayer,
    play() {
      expoPlayer.play();
      expoPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_S;
    },
    pause() {
      expoPlayer.pause();
      expoPlayer.timeUpdateEventInterval = 0;
    },
    seek(positionMs) {
      expoPlayer.currentTime = positionMs / 1000;
    },
    setRate(rate) {
      expoPlayer.playbackRate = rate;
    },
    setScrubbing(isScrubbing) {
      // The seek tolerance stays 0, because iOS drops a seek to the time of an unfinished scrubbing seek.
      expoPlayer.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing };
    },
    release() {
      for (const subscription of subscriptions) subscription.remove();
      expoPlayer.timeUpdateEventInterval = 0;
      expoPlayer.release();
    },
  };
}

function PlayerView({ player, fit }: VideoPlayerViewProps): ReactNode {
  return (
    <VideoView
      player={(player as ExpoVideoPlayer).expoPlayer}
      style={styles.video}
      contentFit={fit}
      // A SurfaceView can be neither transformed, clipped nor overlapped.
      surfaceType="textureView"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
    />
  );
}

export function createExpoVideoPlayers(): VideoPlayers {
  return { createPlayer, PlayerView };
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
