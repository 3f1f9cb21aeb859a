import Car from 'lucide-react-native/icons/car';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/services';
import { ListRow } from '../../../ui/ListRow';
import { describeAccess } from './describeAccess';
import { useVehicleDataSession } from './useVehicleDataSession';

export function VehicleDataRow(): ReactNode {
  const navigation = useAppNavigation();
  const { clock, vehicleData } = useServices();
  const { session } = useVehicleDataSession();

  function describeSession(): string {
    if (!vehicleData) return 'Not available';
    if (session.status === 'signedIn') return describeAccess(session.account, clock.getEpochMs()).title;
    return session.status === 'expired' ? 'Sign in again' : 'Sign in';
  }

  return (
    <ListRow
      icon={Car}
      title="Vehicle data"
      value={describeSession()}
      onPress={() => navigation.navigate('VehicleDataSettings')}
    />
  );
}
