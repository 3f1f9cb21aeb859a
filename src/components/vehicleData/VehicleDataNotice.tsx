import Car from 'lucide-react-native/icons/car';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import type { EventVehicleData } from '../../storage/vehicleData/eventVehicleData';
import { Notice } from '../../ui/Notice';

type VehicleDataNoticeProps = {
  status: EventVehicleData['status'];
  isOnSurface?: boolean;
  /** Called before the notice opens the vehicle-data settings, so that a sheet can close. */
  onNavigate?: () => void;
};

const NOTICES = {
  notConfigured: {
    title: 'Vehicle data is not available',
    message: "This version of the app doesn't include it.",
    isLink: false,
  },
  signedOut: {
    title: 'Sign in to vehicle data',
    message: 'Battery, range and the rest show “—” until you do.',
    isLink: true,
  },
  expired: { title: 'Sign in again', message: 'You were signed out of vehicle data.', isLink: true },
  trialEnded: {
    title: 'Your vehicle-data trial has ended',
    message: 'Values that were already loaded still show.',
    isLink: true,
  },
  retrying: {
    title: "Can't load vehicle data right now",
    message: 'The app will try again shortly.',
    isLink: false,
  },
};

/** Says why the fields of an event are empty. It renders nothing while there is no such reason. */
export function VehicleDataNotice({ status, isOnSurface, onNavigate }: VehicleDataNoticeProps): ReactNode {
  const navigation = useAppNavigation();
  if (status === 'loading' || status === 'ready') return null;
  const { isLink, ...texts } = NOTICES[status];

  function openSettings(): void {
    onNavigate?.();
    navigation.navigate('VehicleDataSettings');
  }

  return (
    <Notice icon={Car} {...texts} isOnSurface={isOnSurface} onPress={isLink ? openSettings : undefined} />
  );
}
