import { useSetAtom } from 'jotai';
import { useCallback, useEffect, useState } from 'react';
import {
  FRAME_RATES,
  getEncoderConfig,
  RESOLUTIONS,
  type ExportQuality,
} from '../../domain/export/exportQuality';
import { getRequestOrientation, type ExportRequest } from '../../domain/export/exportRequest';
import type { StorageErrorCode } from '../../domain/files/storageError';
import { getStorageErrorCode } from '../../domain/files/transfer';
import { useServices } from '../../services/services';
import { describeExportAtom, type ExportDescription } from '../../storage/export/describeExport';

export type ExportSetup = ExportDescription & { availableBytes: number; supportedQualities: ExportQuality[] };

type SetupState =
  | { status: 'loading' }
  | { status: 'ready'; setup: ExportSetup }
  | { status: 'failed'; errorCode: StorageErrorCode };

const QUALITIES = RESOLUTIONS.flatMap((resolution) =>
  FRAME_RATES.map((frameRate) => ({ resolution, frameRate })),
);

/** Loads again when the user returns to the app, for example after freeing up space. */
export function useExportSetup(request: ExportRequest): { state: SetupState; reloadSetup: () => void } {
  const { device, files, videoExporter } = useServices();
  const describeExport = useSetAtom(describeExportAtom);
  const [state, setState] = useState<SetupState>({ status: 'loading' });
  const [reloadCount, setReloadCount] = useState(0);
  const reloadSetup = useCallback(() => setReloadCount((count) => count + 1), []);

  useEffect(
    () => device.subscribeToForeground((isInForeground) => isInForeground && reloadSetup()),
    [device, reloadSetup],
  );

  useEffect(() => {
    let isCurrent = true;
    async function loadSetup(): Promise<SetupState> {
      const configs = QUALITIES.map((quality) => getEncoderConfig(quality, getRequestOrientation(request)));
      const [description, { availableBytes }, supportFlags] = await Promise.all([
        describeExport(request),
        files.getCapacity(),
        Promise.all(configs.map((config) => videoExporter.isEncoderSupported(config))),
      ]);
      const supportedQualities = QUALITIES.filter((_quality, index) => supportFlags[index]);
      return { status: 'ready', setup: { ...description, availableBytes, supportedQualities } };
    }
    void loadSetup()
      .catch((error: unknown): SetupState => ({ status: 'failed', errorCode: getStorageErrorCode(error) }))
      .then((loadedState) => isCurrent && setState(loadedState));
    return () => {
      isCurrent = false;
    };
  }, [describeExport, files, videoExporter, request, reloadCount]);

  return { state, reloadSetup };
}
