import { useSetAtom } from 'jotai';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import type { LinkedDevice } from '../../../../protocol/devices';
import { unlinkDeviceAtom } from '../../../storage/sync/linkedDevices';
import { ListSection } from '../../../ui/ListSection';
import { ConfirmedRequestRow } from '../ConfirmedRequestRow';
import { useInstantFormatter } from '../useInstantFormatter';

export function LinkedDeviceList({ devices }: { devices: readonly LinkedDevice[] }): ReactNode {
  const unlinkDevice = useSetAtom(unlinkDeviceAtom);
  const formatInstant = useInstantFormatter();
  if (devices.length < 2) return null;

  return (
    <ListSection title="Linked devices">
      {devices.map((device) => (
        <ConfirmedRequestRow
          key={device.id}
          type="action"
          icon={Smartphone}
          title={device.name}
          subtitle={device.isCurrent ? 'This device' : `Linked: ${formatInstant(device.linkedAt)}`}
          value="Unlink"
          confirmation={{
            title: device.isCurrent ? 'Unlink this device?' : `Unlink ${device.name}?`,
            message: 'It stops syncing and keeps the annotations and templates it already has.',
            confirmLabel: 'Unlink',
          }}
          sendRequest={() => unlinkDevice(device)}
        />
      ))}
    </ListSection>
  );
}
