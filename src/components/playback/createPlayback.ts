import { atom, type Atom, type PrimitiveAtom } from 'jotai';
import { atomFamily } from 'jotai-family';
import { makeMutable } from 'react-native-reanimated';
import { CONTAINER_ROOT_ID, type FileLocation } from '../../domain/files/fileLocation';
import { hasStorageErrorCode } from '../../domain/files/storageError';
import type { PlaybackProgram } from '../../domain/playback/playbackProgram';
import { CAMERAS, type Camera } from '../../domain/recording/camera';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import type { Services } from '../../services/services';
import type { AppStore } from '../../storage/appStore';
import { openByteSourceAtom, resolveMediaAtom } from '../../storage/library/mediaAccess';
import { getSource } from '../../storage/sources/getSource';
import { PlaybackController } from './engine/playbackController';
import type { PlaybackSnapshot } from './engine/playbackEnvironment';
import { INITIAL_PLAYBACK_STATE, LOADING_CAMERA_STATE } from './engine/playbackSnapshot';
import { createFrameTimesReader } from './frameTimesReader';
import type { CameraState, Playback } from './playback';

/** Displays refresh up to 120 times a second, but the footage has 36 frames. */
const EVENT_TIME_PUBLISH_INTERVAL_MS = 25;

type ConnectedPlayback = Playback &
  PlaybackController & {
    /** Counts how often playing has stopped at the end of the range. */
    endCountAtom: Atom<number>;
  };

async function isSourceAbsent(store: AppStore, location: FileLocation): Promise<boolean> {
  if (location.rootId === CONTAINER_ROOT_ID) return false;
  try {
    await getSource(store, location.rootId).connect();
  } catch {
    return true;
  }
  try {
    await (await store.set(openByteSourceAtom, location)).close();
    return false;
  } catch (error) {
    // The car overwrites old clips, so a connected source can lack one.
    return !hasStorageErrorCode(error, 'notFound');
  }
}

/** Connects a controller to the display's frames and to atoms. It does nothing until it is made active. */
export function createPlayback(
  store: AppStore,
  { clock, videoPlayers }: Services,
  timeline: EventTimeline,
  program: PlaybackProgram,
  eventTimeMs: number,
): ConnectedPlayback {
  const eventTimeAtom = atom(eventTimeMs);
  const eventTimeValue = makeMutable(eventTimeMs);
  const stateAtom = atom(INITIAL_PLAYBACK_STATE);
  const endCountAtom = atom(0);
  const getCameraAtom = atomFamily<Camera, PrimitiveAtom<CameraState>>(() => atom(LOADING_CAMERA_STATE));
  let isTickRequested = false;
  let publishMonotonicMs = -Infinity;

  function requestTick(): void {
    if (isTickRequested) return;
    isTickRequested = true;
    requestAnimationFrame(() => {
      isTickRequested = false;
      controller.tick();
    });
  }

  function publishSnapshot(snapshot: PlaybackSnapshot): void {
    const { state, cameraStates } = snapshot;
    store.set(stateAtom, state);
    for (const camera of CAMERAS)
      store.set(getCameraAtom(camera), cameraStates[camera] ?? LOADING_CAMERA_STATE);
    eventTimeValue.set(snapshot.eventTimeMs);
    const monotonicMs = clock.getMonotonicMs();
    const isRunning = state.isPlaying && state.status === 'ready';
    if (isRunning && monotonicMs - publishMonotonicMs < EVENT_TIME_PUBLISH_INTERVAL_MS) return;
    publishMonotonicMs = monotonicMs;
    store.set(eventTimeAtom, snapshot.eventTimeMs);
  }

  const controller = new PlaybackController(
    {
      clock,
      videoPlayers,
      resolveMedia: (location) => store.set(resolveMediaAtom, location),
      isSourceAbsent: (location) => isSourceAbsent(store, location),
      readFrameTimesMs: createFrameTimesReader(store),
      requestTick,
      onSnapshot: publishSnapshot,
      onEnded: () => store.set(endCountAtom, (count) => count + 1),
    },
    timeline,
    program,
    eventTimeMs,
  );
  return Object.assign(controller, {
    eventTimeAtom,
    eventTimeValue,
    stateAtom,
    endCountAtom,
    getCameraAtom,
  });
}
