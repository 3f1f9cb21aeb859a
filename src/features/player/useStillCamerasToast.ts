import { atom, useStore } from 'jotai';
import { useEffect } from 'react';
import type { Playback } from '../../components/playback/playback';
import { toastAtom } from '../../ui/toast';

/** Says why some cameras have stopped moving, when the decoders run out. */
export function useStillCamerasToast(playback: Playback): void {
  const store = useStore();
  useEffect(() => {
    const hasStillCamerasAtom = atom((get) => get(playback.stateAtom).hasStillCameras);
    return store.sub(hasStillCamerasAtom, () => {
      if (!store.get(hasStillCamerasAtom)) return;
      store.set(toastAtom, {
        message: "This device can't play every camera at once, so some show stills.",
        isError: true,
        action: { label: 'Try all', onPress: playback.retry },
      });
    });
  }, [store, playback]);
}
