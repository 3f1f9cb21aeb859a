import { useSetAtom } from 'jotai';
import { useEffect, useRef, useState } from 'react';
import type { EvidenceSelection } from '../../domain/evidence/evidenceSelection';
import type { StorageErrorCode } from '../../domain/files/storageError';
import { getStorageErrorCode } from '../../domain/files/transfer';
import { useServices } from '../../services/services';
import {
  createEvidencePackageAtom,
  deleteEvidencePackageAtom,
  type EvidencePackage,
} from '../../storage/evidence/createEvidencePackage';
import type { EvidenceProgress } from '../../storage/evidence/evidenceProgress';
import type { OpenedEvent } from '../../storage/library/openedEvent';
import { useRunAction } from '../../ui/toast';

export type EvidenceJobState =
  | { status: 'idle' }
  | ({ status: 'running' } & EvidenceProgress)
  | { status: 'ready'; evidencePackage: EvidencePackage }
  | { status: 'failed'; errorCode: StorageErrorCode; step: EvidenceProgress['step'] };

type EvidenceJob = {
  state: EvidenceJobState;
  start: (event: OpenedEvent, selection: EvidenceSelection) => void;
  share: () => void;
  /** Cancels the job, or discards its package. Leaving the screen does the same. */
  reset: () => void;
};

type Run = { controller: AbortController; isShared: boolean };

export function useEvidenceJob(): EvidenceJob {
  const { device, sharing } = useServices();
  const createPackage = useSetAtom(createEvidencePackageAtom);
  const deletePackage = useSetAtom(deleteEvidencePackageAtom);
  const runAction = useRunAction();
  const [state, setState] = useState<EvidenceJobState>({ status: 'idle' });
  const runRef = useRef<Run | null>(null);
  useEffect(() => () => runRef.current?.controller.abort(), []);

  async function runJob(event: OpenedEvent, selection: EvidenceSelection): Promise<void> {
    runRef.current?.controller.abort();
    const run: Run = { controller: new AbortController(), isShared: false };
    const { signal } = run.controller;
    runRef.current = run;
    let progress: EvidenceProgress = { step: 'copying', progressFraction: 0 };
    function handleProgress(newProgress: EvidenceProgress): void {
      progress = newProgress;
      if (!signal.aborted) setState({ status: 'running', ...progress });
    }

    handleProgress(progress);
    try {
      const evidencePackage = await createPackage({ event, selection, signal, onProgress: handleProgress });
      // The receiving app can still be reading a shared file, so the next launch deletes that one.
      const deleteIfUnshared = (): void => {
        if (!run.isShared) deletePackage(evidencePackage).catch(() => undefined);
      };
      if (signal.aborted) return deleteIfUnshared();
      signal.addEventListener('abort', deleteIfUnshared);
      device.playHaptic('success');
      setState({ status: 'ready', evidencePackage });
    } catch (error) {
      if (!signal.aborted)
        setState({ status: 'failed', errorCode: getStorageErrorCode(error), step: progress.step });
    }
  }

  return {
    state,
    start: (event, selection) => void runJob(event, selection),
    share() {
      if (state.status !== 'ready' || !runRef.current) return;
      runRef.current.isShared = true;
      const { path } = state.evidencePackage;
      void runAction(
        () => sharing.shareFile(path, 'application/zip'),
        "Couldn't share the ZIP file. Try again.",
      );
    },
    reset() {
      runRef.current?.controller.abort();
      setState({ status: 'idle' });
    },
  };
}
