import { useAtomValue, useSetAtom } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { deleteServerDataAtom } from '../../storage/sync/linkedDevices';
import { signedInEmailAtom } from '../../storage/vehicleData/vehicleDataSession';
import { ListSection } from '../../ui/ListSection';
import { toastAtom } from '../../ui/toast';
import { ConfirmedRequestRow } from './ConfirmedRequestRow';

export function DeleteServerDataSection(): ReactNode {
  const deleteServerData = useSetAtom(deleteServerDataAtom);
  const showToast = useSetAtom(toastAtom);
  const email = useAtomValue(signedInEmailAtom);
  const vehicleDataText = email
    ? `It also deletes the vehicle data and upload key of ${email}, and signs you out everywhere.`
    : 'To delete vehicle data too, sign in to it first.';

  return (
    <ListSection footer="Annotations and templates stay on each of your devices.">
      <ConfirmedRequestRow
        icon={Trash}
        title="Delete my server data"
        confirmation={{
          title: 'Delete your server data?',
          message: `This deletes your synced annotations and templates from the server and unlinks all your devices. ${vehicleDataText} It can't be undone.`,
          confirmLabel: 'Delete',
        }}
        sendRequest={async () => {
          await deleteServerData();
          showToast({
            message: email ? 'Your server data is deleted.' : 'Your synced data is deleted from the server.',
          });
        }}
      />
    </ListSection>
  );
}
