import { useAtomValue, useSetAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import type { ExportJob } from '../../domain/export/exportJob';
import { estimateOutputBytes, formatQuality } from '../../domain/export/exportQuality';
import { getRequestOrientation } from '../../domain/export/exportRequest';
import { formatByteSize } from '../../domain/format/formatMeasurement';
import type { Size } from '../../domain/math/geometry';
import { useAppNavigation } from '../../navigation/routes';
import { deleteExportAtom, resumeExportAtom } from '../../storage/export/exportActions';
import { getJobProgressAtom } from '../../storage/export/exportJobs';
import { backgroundModeAtom } from '../../storage/export/exportQueue';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { NavigationBar } from '../../ui/NavigationBar';
import { useRunAction } from '../../ui/toast';
import { ExportLayout } from './ExportLayout';
import { FramePreview } from './FramePreview';
import { JobFailure, JobProgressStatus } from './JobStatus';
import { PROGRESS_FRAME_MARGIN, ProgressFrame } from './ProgressFrame';

function JobPreview({ job, size }: { job: ExportJob; size: Size }): ReactNode {
  const { progressFraction } = useAtomValue(getJobProgressAtom(job.id));
  return (
    <ProgressFrame
      contentSize={size}
      progressFraction={progressFraction}
      isPaused={job.state.status !== 'rendering'}
    >
      <FramePreview request={job.request} isPro={job.isPro} size={size} />
    </ProgressFrame>
  );
}

/** A job that is queued, rendering, paused or failed. */
export function UnfinishedExport({ job }: { job: ExportJob }): ReactNode {
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const resumeExport = useSetAtom(resumeExportAtom);
  const deleteExport = useSetAtom(deleteExportAtom);
  const isTimeLimited = useAtomValue(backgroundModeAtom) === 'timeLimited';
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const { state, quality } = job;
  const isFailed = state.status === 'failed';
  const isPaused = state.status === 'paused';

  function deleteAndClose(): void {
    setIsConfirmingCancel(false);
    navigation.goBack();
    void runAction(() => deleteExport(job.id), "Couldn't remove the export's files.");
  }

  return (
    <ExportLayout
      header={
        <NavigationBar
          title={isFailed ? 'Export' : isPaused ? 'Export paused' : 'Exporting'}
          subtitle={`${formatQuality(quality)} · about ${formatByteSize(estimateOutputBytes(quality, job.outputDurationMs))}`}
          leading={isFailed ? 'close' : 'minimize'}
        />
      }
      orientation={getRequestOrientation(job.request)}
      reservedSize={{ width: 2 * PROGRESS_FRAME_MARGIN, height: 2 * PROGRESS_FRAME_MARGIN }}
      renderVideo={(size) => <JobPreview job={job} size={size} />}
      footer={
        <>
          {isFailed || isPaused ? (
            <Button label={isFailed ? 'Try again' : 'Resume'} onPress={() => resumeExport(job.id)} />
          ) : (
            <Button
              label={isTimeLimited ? 'Keep using the app' : 'Continue in background'}
              onPress={() => navigation.goBack()}
            />
          )}
          <Button
            variant="plain"
            label={isFailed ? 'Remove export' : 'Cancel export'}
            onPress={isFailed ? deleteAndClose : () => setIsConfirmingCancel(true)}
          />
        </>
      }
    >
      {isFailed ? <JobFailure state={state} /> : <JobProgressStatus job={job} />}
      <ConfirmDialog
        isVisible={isConfirmingCancel}
        title="Cancel this export?"
        message="The part that is finished is discarded. Your edit is kept."
        confirmLabel="Cancel export"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={deleteAndClose}
        onCancel={() => setIsConfirmingCancel(false)}
      />
    </ExportLayout>
  );
}
