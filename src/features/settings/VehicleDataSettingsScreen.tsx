import { useSetAtom } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services';
import { signOutAtom } from '../../storage/vehicleData/vehicleDataSession';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { NavigationBar } from '../../ui/NavigationBar';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ConfirmedRequestRow } from './ConfirmedRequestRow';
import { DeleteServerDataSection } from './DeleteServerDataSection';
import { NotConfiguredScreen } from './NotConfiguredScreen';
import { AccessCard } from './vehicleData/AccessCard';
import { LoggerSection } from './vehicleData/LoggerSection';
import { SignInForm } from './vehicleData/SignInForm';
import { useVehicleDataSession } from './vehicleData/useVehicleDataSession';

const SIGN_OUT_CONFIRMATION = {
  title: 'Sign out of vehicle data?',
  message: 'The values loaded on this phone are removed. Your logger can keep uploading.',
  confirmLabel: 'Sign out',
};

export function VehicleDataSettingsScreen(): ReactNode {
  const { backend, vehicleData } = useServices();
  const { session, isStale } = useVehicleDataSession();
  const signOut = useSetAtom(signOutAtom);
  if (!vehicleData) return <NotConfiguredScreen title="Vehicle data" />;

  return (
    <Screen header={<NavigationBar title="Vehicle data" />} isScrollable>
      {session.status === 'signedIn' ? (
        <>
          {isStale && (
            <Notice
              icon={CloudOff}
              title="Can't reach the server"
              message="This is the last known status. The app keeps trying."
            />
          )}
          <AccessCard account={session.account} />
          <LoggerSection account={session.account} uploadUrl={vehicleData.uploadUrl} />
          <ListSection title="Signed in as">
            <ListRow icon={Mail} title={session.email} />
            <ConfirmedRequestRow
              type="action"
              icon={LogOut}
              title="Sign out"
              confirmation={SIGN_OUT_CONFIRMATION}
              sendRequest={signOut}
            />
          </ListSection>
          {backend && <DeleteServerDataSection />}
        </>
      ) : (
        <SignInForm expiredEmail={session.status === 'expired' ? session.email : null} />
      )}
    </Screen>
  );
}
