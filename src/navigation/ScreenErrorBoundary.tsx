import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useServices } from '../services/services';
import { Screen } from '../ui/Screen';
import { StateView } from '../ui/StateView';
import { useAppNavigation } from './routes';

function RecoveryView({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const navigation = useAppNavigation();
  const { device } = useServices();
  const details = error instanceof Error ? `${error.message}\n${error.stack ?? ''}` : String(error);
  return (
    <Screen>
      <StateView
        icon={TriangleAlert}
        title="This screen ran into a problem"
        message="Your clips and edits are safe. If it happens again, copy the details and send them to support."
        actions={[
          { label: 'Try again', onPress: () => resetErrorBoundary() },
          ...(navigation.canGoBack() ? [{ label: 'Go back', onPress: navigation.goBack }] : []),
          { label: 'Copy details', onPress: () => void device.copyText(details) },
        ]}
      />
    </Screen>
  );
}

/** Confines a rendering error to its screen, so that navigation and background work continue. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={RecoveryView}>{children}</ErrorBoundary>;
}
