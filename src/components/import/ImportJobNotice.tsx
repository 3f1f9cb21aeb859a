import { useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { importJobAtom, type ImportJob } from '../../storage/import/importJob';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { describeImportJob, getImportFraction } from './describeImportJob';
import { ImportJobPanel } from './ImportJobPanel';
import { useFinishImport } from './useFinishImport';

/** Shows a running or unfinished import in the library. A press opens its controls. */
export function ImportJobNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const job = useAtomValue(importJobAtom);
  const finishImport = useFinishImport('library');
  return job && <JobNotice job={job} onFinish={finishImport} style={style} />;
}

type JobNoticeProps = { job: ImportJob; onFinish: () => void; style?: StyleProp<ViewStyle> };

function JobNotice({ job, onFinish, style }: JobNoticeProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const text = describeImportJob(job);
  const isRunning = job.status === 'running';
  return (
    <>
      <Notice
        {...text}
        icon={isRunning ? Download : CircleAlert}
        progressFraction={isRunning ? getImportFraction(job) : undefined}
        onPress={() => setIsSheetVisible(true)}
        style={style}
      />
      <Sheet isVisible={isSheetVisible} title={text.title} onClose={() => setIsSheetVisible(false)}>
        <ImportJobPanel job={job} isTitleHidden onShowLibrary={onFinish} />
      </Sheet>
    </>
  );
}
