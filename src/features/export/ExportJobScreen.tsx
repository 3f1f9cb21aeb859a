import { useAtomValue } from 'jotai';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { getExportJobAtom } from '../../storage/export/exportJobs';
import { NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { StateView } from '../../ui/StateView';
import { FinishedExport } from './FinishedExport';
import { UnfinishedExport } from './UnfinishedExport';

export function ExportJobScreen({ route, navigation }: ScreenProps<'ExportJob'>): ReactNode {
  const job = useAtomValue(getExportJobAtom(route.params.jobId));
  if (!job || job.state.status === 'cancelled') {
    return (
      <Screen header={<NavigationBar title="Export" leading="close" />}>
        <StateView
          icon={CircleSlash}
          title={job ? 'Export cancelled' : 'Export removed'}
          message="Your footage and your edit are kept."
          actions={[{ label: 'Done', onPress: () => navigation.goBack() }]}
        />
      </Screen>
    );
  }
  const { state } = job;
  if (state.status !== 'done') return <UnfinishedExport job={job} />;
  return <FinishedExport job={job} outputPath={state.outputPath} sizeBytes={state.sizeBytes} />;
}
