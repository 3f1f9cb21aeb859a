import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { StateView } from '../../ui/StateView';

/** Stands in for a screen that needs the backend, in a build without a backend address. */
export function NotConfiguredScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen header={<NavigationBar title={title} />}>
      <StateView
        icon={CloudOff}
        title={`${title} is not available`}
        message="This version of the app isn't connected to a server. Importing, playing, editing and exporting all work without one."
      />
    </Screen>
  );
}
