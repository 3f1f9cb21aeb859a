import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { createExpoVideoPlayers } from '../../../src/adapters/video/expoVideoPlayers';
import type { VideoPlayers, VideoPlayerViewProps } from '../../../src/services/videoPlayers';

const expoVideoPlayers = createExpoVideoPlayers();

function ignoreAbortError(error: unknown): void {
  if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
}

function PreviewPlayerView(props: VideoPlayerViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const video = containerRef.current?.querySelector('video');
    if (!video) return;
    // The file server is another origin, and tests read the picture through a canvas.
    video.crossOrigin = 'anonymous';
    // expo-video drops the promise of `play`, which rejects when `pause` follows before the first frame.
    video.play = () => HTMLMediaElement.prototype.play.call(video).catch(ignoreAbortError);
    // A browser reports a seek as buffering only while playing; Android's player always does.
    video.addEventListener('seeking', () => video.dispatchEvent(new Event('waiting')));
    return () => {
      // expo-video leaves the element loaded, with its decoder and connection, until it is collected.
      video.removeAttribute('src');
      video.load();
    };
  }, []);
  return (
    <div ref={containerRef} style={{ position: 'absolute', inset: 0 }}>
      <expoVideoPlayers.PlayerView {...props} />
    </div>
  );
}

export function createPreviewVideoPlayers(): VideoPlayers {
  return { createPlayer: expoVideoPlayers.createPlayer, PlayerView: PreviewPlayerView };
}
