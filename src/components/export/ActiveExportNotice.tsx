import { useAtomValue } from 'jotai';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ExportJob } from '../../domain/export/exportJob';
import { useAppNavigation } from '../../navigation/routes';
import { activeExportJobAtom, getJobProgressAtom } from '../../storage/export/exportJobs';
import { Notice } from '../../ui/Notice';
import { describeJobStatus } from './describeJob';

type NoticeStyle = { style?: StyleProp<ViewStyle> };

function JobNotice({ job, style }: NoticeStyle & { job: ExportJob }): ReactNode {
  const navigation = useAppNavigation();
  const progress = useAtomValue(getJobProgressAtom(job.id));
  const isPaused = job.state.status === 'paused';
  return (
    <Notice
      icon={isPaused ? Pause : Clapperboard}
      title={isPaused ? 'Export paused' : 'Exporting video'}
      message={describeJobStatus(job, progress)}
      progressFraction={progress.progressFraction}
      onPress={() => navigation.navigate('ExportJob', { jobId: job.id })}
      style={style}
    />
  );
}

/** Shows the unfinished export, if there is one, and opens its screen. */
export function ActiveExportNotice({ style }: NoticeStyle): ReactNode {
  const job = useAtomValue(activeExportJobAtom);
  return job && <JobNotice job={job} style={style} />;
}
